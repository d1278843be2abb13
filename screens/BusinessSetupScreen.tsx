import type { ReactElement } from 'react';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useSession } from '@/hooks/useSession';

/** The navigator replaces this screen with Jobs as soon as the profile is saved. */
export function BusinessSetupScreen(): ReactElement {
  const { signOut } = useSession();
  const profileForm = useProfileForm({
    onLogoError: () =>
      showToast({
        variant: 'error',
        title: 'Your logo wasn’t saved',
        detail: 'Add it again in Settings, under Business profile.',
      }),
  });

  return (
    <FormScreen
      header={<Header title="Business setup" />}
      footer={<Button label="Save" onPress={profileForm.submitForm} />}
    >
      <Text color="muted" className="px-1">
        These details appear on every proposal. Only the name is needed now.
      </Text>
      <ProfileFields {...profileForm} />
      <Button label="Sign out" variant="text" onPress={() => void signOut()} />
    </FormScreen>
  );
}
