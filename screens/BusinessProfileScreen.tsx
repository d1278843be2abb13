import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { ProfileGate } from '@/components/profile/ProfileGate';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { showToast } from '@/components/ui/Toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useProfileForm } from '@/hooks/useProfileForm';

const TITLE = 'Business profile';

function BusinessProfileForm(): ReactElement {
  const navigation = useNavigation();
  const profileForm = useProfileForm({
    onSaved() {
      showToast({ title: 'Business profile saved' });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    },
    onLogoError: (detail) =>
      showToast({ variant: 'error', title: 'Your logo wasn’t saved', detail }),
  });
  const { dialogProps, allowRemoval } = useDiscardConfirmation(profileForm.isDirty);

  return (
    <FormScreen
      header={<Header title={TITLE} onBack={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          isLoading={profileForm.isSubmitting}
          onPress={profileForm.submitForm}
        />
      }
    >
      <ProfileFields {...profileForm} />
      <DiscardDialog {...dialogProps} />
    </FormScreen>
  );
}

export function BusinessProfileScreen(): ReactElement {
  return <ProfileGate title={TITLE}>{() => <BusinessProfileForm />}</ProfileGate>;
}
