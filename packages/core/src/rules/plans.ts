export interface Entitlement {
  starter: boolean;
  proActive: boolean;
  /** Milliseconds since 1970; null when Pro has no end. */
  proExpiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = { starter: false, proActive: false, proExpiresAt: null };

/** From least to most: each includes the ones before it. */
export const TIERS = ['free', 'starter', 'pro'] as const;
export type Tier = (typeof TIERS)[number];
export const PRODUCTS = ['starter', 'pro'] as const satisfies Tier[];
export type Product = (typeof PRODUCTS)[number];

/** Live projects that a user owns, and the live tasks in them. The "Received" project is counted apart. */
export const FREE_LIMITS = { projects: 1, tasks: 2, receivedTasks: 50 } as const;

/** What each feature needs. */
export const FEATURE_TIERS = {
  moreProjects: 'starter',
  moreTasks: 'starter',
  invites: 'starter',
  nearby: 'starter',
  comments: 'starter',
  descriptions: 'pro',
  parents: 'pro',
  chat: 'pro',
  attachments: 'pro',
  backup: 'pro',
  export: 'pro',
} as const satisfies Record<string, Product>;

export type Feature = keyof typeof FEATURE_TIERS;

export function tierOf({ starter, proActive, proExpiresAt }: Entitlement, now: number): Tier {
  if (proActive && (proExpiresAt === null || proExpiresAt > now)) return 'pro';
  return starter ? 'starter' : 'free';
}

/** Whether a plan has all that another has. */
export const includes = (tier: Tier, other: Tier): boolean => TIERS.indexOf(tier) >= TIERS.indexOf(other);

export const allows = (tier: Tier, feature: Feature): boolean => includes(tier, FEATURE_TIERS[feature]);
