import type { Plan } from '@/types/records';

export type PlanLimit = Pick<Plan, 'id' | 'name' | 'monthlyJobLimit'>;

/** What Plans shows until the server has answered. A browser test holds it to the server's list. */
export const PLAN_LIMITS: readonly PlanLimit[] = [
  { id: 'free', name: 'Free', monthlyJobLimit: 3 },
  { id: 'pro', name: 'Pro', monthlyJobLimit: 30 },
  { id: 'unlimited', name: 'Unlimited', monthlyJobLimit: null },
];
