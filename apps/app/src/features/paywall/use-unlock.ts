import { useLingui } from '@lingui/react/macro';
import { allows, includes, type Product } from '@team-gantt/core/rules/plans';
import { useEffect, useState } from 'react';
import { notify } from '@/data/notices';
import { currentTier, entitlements, useTier, type PaywallRequest } from '@/data/plan';
import { billing } from '@/data/server';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { TIER_NAMES } from '@/i18n/tiers';
import { describeFailure, type Note } from './wording';

type Action = Product | 'restore';

/** Buys or restores, and closes the Paywall once the plan is enough, also if that came about on another device. */
export function useUnlock(request: PaywallRequest) {
  const { t } = useLingui();
  const tier = useTier();
  const [first] = useState(tier);
  const [busy, setBusy] = useState<Action | null>(null);
  const [note, setNote] = useState<Note | null>(null);

  const { feature } = request;
  const gained = !includes(first, tier);
  const enough = gained && (!feature || allows(tier, feature));
  const plan = t(TIER_NAMES[tier]);
  const unlocked = t`${plan} is unlocked.`;
  useEffect(() => {
    if (busy || !enough) return;
    if (!request.feature) notify({ text: unlocked });
    request.close();
  }, [busy, enough, request, unlocked]);

  async function run(action: Action) {
    if (busy) return;
    setBusy(action);
    setNote(null);
    try {
      const needsAccount = billing() === 'store' || useSession.getState() !== null;
      if (needsAccount && !(await requireSignIn())) return;
      // The account may turn out to have it, and must not pay twice.
      if (action !== 'restore' && includes(currentTier(), action)) return;
      await (action === 'restore' ? entitlements.restore() : entitlements.purchase(action));
      if (currentTier() === tier) setNote({ tone: 'info', message: t`There are no other purchases to restore.` });
    } catch (error) {
      setNote(describeFailure(error));
    } finally {
      setBusy(null);
    }
  }

  const partway: Note | null = gained && !enough && !busy ? { tone: 'info', message: unlocked } : null;
  return { run, busy, note: note ?? partway };
}
