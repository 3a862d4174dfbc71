import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Tier } from '@team-gantt/core/rules/plans';

export const TIER_NAMES: Record<Tier, MessageDescriptor> = {
  free: msg({ message: 'Free', comment: 'The plan that costs nothing' }),
  starter: msg`Starter Pack`,
  pro: msg`Pro`,
};
