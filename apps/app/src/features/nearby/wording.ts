import { plural, t } from '@lingui/core/macro';
import type { Ending } from '@team-gantt/core/nearby/connection';
import type { EnvelopeProblem } from '@team-gantt/core/nearby/envelope';
import { OFFER_MINUTES } from '@team-gantt/core/nearby/offer';
import { tagOf, type Peer } from '@team-gantt/core/nearby/peers';
import { joinFacts } from '@/i18n/facts';

export const describeExpiry = (): string =>
  plural(OFFER_MINUTES, { one: 'An offer lasts # minute.', other: 'An offer lasts # minutes.' });

export const nameOfDevice = ({ id, name }: Pick<Peer, 'id' | 'name'>): string =>
  joinFacts([name ?? t`A nearby device`, tagOf(id)]);

/** How an offer ended, as its sender is told. */
export function describeEnding(ending: Ending): { title: string; message?: string } {
  const title = t`Not shared`;
  switch (ending) {
    case 'accepted':
      return { title: t`Accepted` };
    case 'declined':
      return { title: t`Declined` };
    case 'expired':
      return { title: t`The offer has expired`, message: describeExpiry() };
    case 'cancelled':
      return { title, message: t`Nearby was closed on the other device.` };
    case 'unreachable':
      return { title, message: t`The device could not be reached. Some guest networks keep devices apart.` };
    case 'busy':
      return { title, message: t`The device is busy with another offer. Try again in a moment.` };
    case 'other_version':
      return { title, message: t`The two apps are of different versions. Update both.` };
    case 'lost':
      return { title: t`The connection was lost`, message: t`No answer came. Check both devices’ Wi-Fi.` };
    case 'malformed':
      return { title, message: t`The device sent something that could not be read.` };
  }
}

/** Why an offer left the receiver's screen, unless that was their own answer. */
export function describeInterruption(ending: Ending): string | null {
  if (ending === 'accepted' || ending === 'declined') return null;
  if (ending === 'expired') return t`The offer has expired. Ask for it again.`;
  return ending === 'cancelled' ? t`The offer was withdrawn.` : t`The connection was lost. Ask for the offer again.`;
}

export function describeEnvelopeProblem(problem: EnvelopeProblem): string {
  switch (problem) {
    case 'not_an_offer':
      return t`This is not a shared task or invite. To bring in a plan, use Import in the Planner.`;
    case 'damaged':
      return t`Part of this offer is missing or was changed. Ask for it again, as a file if it is long.`;
    case 'too_large':
      return t`This is too large to be a shared task or invite.`;
    case 'newer_version':
      return t`This offer was made by a newer version. Update the app to open it.`;
  }
}
