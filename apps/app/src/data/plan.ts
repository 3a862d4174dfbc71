import { allows, tierOf, type Feature, type Tier } from '@team-gantt/core/rules/plans';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { heldEntitlement, watchEntitlement } from './entitlements';

export { entitlements, setAccountEntitlement } from './entitlements';

export const currentTier = (): Tier => tierOf(heldEntitlement(), Date.now());

export const useTier = (): Tier => useSyncExternalStore(watchEntitlement, currentTier);

export interface PaywallRequest {
  /** What led here; null when the user just asked to see the plans. */
  feature: Feature | null;
  /** Said in place of the feature's usual reason. */
  reason?: string;
  /** Closes the Paywall. Whoever opened it goes on if the plan now allows the feature. */
  close(): void;
}

export const usePaywall = create<PaywallRequest | null>(() => null);

/** Resolves when the Paywall closes. */
export function showPaywall(feature: Feature | null, reason?: string): Promise<void> {
  usePaywall.getState()?.close();
  return new Promise((resolve) => {
    const close = () => {
      usePaywall.setState(null, true);
      resolve();
    };
    usePaywall.setState({ feature, reason, close }, true);
  });
}

/** Opens the Paywall if the plan lacks the feature. Resolves to whether the action may go on. */
export async function requirePlan(feature: Feature, reason?: string): Promise<boolean> {
  if (!allows(currentTier(), feature)) await showPaywall(feature, reason);
  return allows(currentTier(), feature);
}
