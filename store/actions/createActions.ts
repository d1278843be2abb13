import type { ActionContext } from './actionContext';
import { createItemActions, type ItemActions } from './itemActions';
import { createJobActions, type JobActions } from './jobActions';
import { createPricingActions, type PricingActions } from './pricingActions';
import { createProfileActions, type ProfileActions } from './profileActions';
import { createTemplateActions, type TemplateActions } from './templateActions';

/** Every edit that works offline. */
export type Actions = JobActions & ItemActions & PricingActions & TemplateActions & ProfileActions;

export function createActions(context: ActionContext): Actions {
  return {
    ...createJobActions(context),
    ...createItemActions(context),
    ...createPricingActions(context),
    ...createTemplateActions(context),
    ...createProfileActions(context),
  };
}
