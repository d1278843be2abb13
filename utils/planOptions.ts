import { PLAN_LIMITS, type PlanLimit } from '@/constants/planLimits';
import type { Plan } from '@/types/records';

export interface PlanOption extends PlanLimit {
  monthlyPriceCents: number | null;
  isCurrent: boolean;
  /** True for a plan above the current one that is for sale. */
  isUpgrade: boolean;
}

/** Without `serverPlans`, the plans have no prices and every higher plan counts as an upgrade. */
export function getPlanOptions(
  serverPlans: readonly Plan[] | undefined,
  currentPlanId: Plan['id'],
): PlanOption[] {
  const plans =
    serverPlans ??
    PLAN_LIMITS.map((limit) => ({ ...limit, monthlyPriceCents: null, isPurchasable: true }));
  const currentIndex = plans.findIndex(({ id }) => id === currentPlanId);
  return plans.map(({ isPurchasable, ...plan }, index) => ({
    ...plan,
    isCurrent: index === currentIndex,
    isUpgrade: index > currentIndex && isPurchasable,
  }));
}
