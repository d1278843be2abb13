import type { ReactElement } from 'react';

import { PasswordField } from '@/components/account/CredentialFields';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/types/navigation';
import { passwordConfirmationSchema } from '@/utils/credentials';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { deleteAccount } = useSession();
  const isOnline = useIsOnline();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    async sendRequest({ password }) {
      await deleteAccount(password);
      showToast({ title: 'Your account was deleted' });
    },
  });

  return (
    <FormScreen
      header={<Header title="Delete account" onBack={navigation.goBack} />}
      footer={
        <>
          {!isOnline && (
            <Text variant="caption" color="muted" className="text-center">
              You’re offline. Connect to delete your account.
            </Text>
          )}
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <DeletionSummary />
      {/* The return key only closes the keyboard, so that deleting takes a deliberate tap. */}
      <PasswordField
        control={form.control}
        name="password"
        hint="Enter your password to confirm."
        returnKeyType="done"
      />
    </FormScreen>
  );
}
