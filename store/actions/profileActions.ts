import type { ProfileFields } from '@/lib/sync/operation';

import type { ActionContext } from './actionContext';

export type ProfileDetails = Omit<ProfileFields, 'updatedAt'>;

export interface ProfileActions {
  updateProfile(details: Partial<ProfileDetails>): boolean;
}

export const BLANK_PROFILE: ProfileDetails = {
  name: '',
  phone: null,
  email: null,
  address: null,
  licenseNo: null,
  taxRatePct: 0,
  proposalTerms: '',
  validityDays: 30,
};

export function createProfileActions(context: ActionContext): ProfileActions {
  const { getData, createTimestamp, commit } = context;
  return {
    updateProfile(details) {
      const storedProfile = getData().profile;
      const updatedAt = createTimestamp(storedProfile?.updatedAt);
      const profile = { ...BLANK_PROFILE, ...storedProfile, ...details, updatedAt };
      return commit([{ type: 'putProfile', profile }]);
    },
  };
}
