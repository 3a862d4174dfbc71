import type { Feature } from '../rules/plans';

export type TestedPlan = 'free' | 'starter' | 'pro' | 'lapsed' | 'lapsed with starter';

const STARTER_UP: TestedPlan[] = ['starter', 'lapsed with starter', 'pro'];

/** Who may use each feature, written apart from the rules so that the app and the server can be held to it. */
export const WHO_MAY: Record<Feature, TestedPlan[]> = {
  moreProjects: STARTER_UP,
  moreTasks: STARTER_UP,
  invites: STARTER_UP,
  nearby: STARTER_UP,
  comments: STARTER_UP,
  descriptions: ['pro'],
  parents: ['pro'],
  chat: ['pro'],
  attachments: ['pro'],
  backup: ['pro'],
  export: ['pro'],
};
