import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/lib/api/apiError';
import type { LocalFile } from '@/lib/device/fileUploader';
import { saveLogo } from '@/store/saveLogo';
import {
  getProfileInput,
  type ProfileInput,
  type ProfileOutput,
  profileSchema,
} from '@/utils/profileForm';

import { useProfile } from './useLocalData';
import { useLogoUri } from './useLogoUri';
import { useWorkspace } from './useWorkspace';

interface ProfileFormOptions {
  onSaved?: () => void;
  /** Called when the details were saved but the logo was not. */
  onLogoError: (message: string) => void;
}

export interface ProfileForm {
  form: UseFormReturn<ProfileInput, unknown, ProfileOutput>;
  logoUri: string | null;
  setLogo: (file: LocalFile | null) => void;
  isDirty: boolean;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useProfileForm({ onSaved, onLogoError }: ProfileFormOptions): ProfileForm {
  const workspace = useWorkspace();
  const storedLogoUri = useLogoUri();
  const [logoChange, setLogoChange] = useState<{ file: LocalFile | null }>();
  const form = useForm({
    defaultValues: getProfileInput(useProfile()),
    resolver: zodResolver(profileSchema),
  });

  async function saveProfile(details: ProfileOutput): Promise<void> {
    if (!workspace.actions.updateProfile(details)) return;
    try {
      if (logoChange) await saveLogo(workspace, logoChange.file);
      onSaved?.();
    } catch (error) {
      onLogoError(getErrorMessage(error));
    }
  }

  return {
    form,
    logoUri: logoChange ? (logoChange.file?.uri ?? null) : storedLogoUri,
    setLogo: (file) => setLogoChange({ file }),
    isDirty: form.formState.isDirty || logoChange !== undefined,
    isSubmitting: form.formState.isSubmitting,
    submitForm: () => void form.handleSubmit(saveProfile)(),
  };
}
