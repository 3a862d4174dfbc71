import { useLingui } from '@lingui/react/macro';
import { allows, FEATURE_TIERS, type Feature } from '@team-gantt/core/rules/plans';
import { Suspense, useState, type ReactNode } from 'react';
import { requirePlan, useTier } from '@/data/plan';
import { useOpenAccount } from '@/data/replica';
import { TIER_NAMES } from '@/i18n/tiers';
import type { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/ListRow';
import { Tag } from '@/ui/Tag';

interface FeatureRowProps {
  feature: Feature;
  icon: Icon;
  title: string;
  subtitle: string;
  sheet: (onClose: () => void) => ReactNode;
}

/** A row that opens a sheet, by way of the Paywall if the plan lacks the feature. */
export function FeatureRow({ feature, sheet, ...row }: FeatureRowProps) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const account = useOpenAccount();
  const locked = !allows(useTier(), feature);
  return (
    <>
      <ListRow
        {...row}
        trailing={locked && <Tag label={t(TIER_NAMES[FEATURE_TIERS[feature]])} />}
        onPress={() => void requirePlan(feature).then(setOpen)}
      />
      <Suspense key={account}>{open && sheet(() => setOpen(false))}</Suspense>
    </>
  );
}
