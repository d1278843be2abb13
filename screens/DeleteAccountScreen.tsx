import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';

import { PasswordField } from '@/components/account/CredentialFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';
import { deleteAccount } from '@/lib/api/generated';
import type { ScreenProps } from '@/types/navigation';
import { passwordConfirmationSchema } from '@/utils/credentials';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { api } = useWorkspace();
  const { eraseLocalAccount } = useSession();
  const isOnline = useIsOnline();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    async sendRequest(body) {
      await deleteAccount({ client: api.client, body });
      await eraseLocalAccount();
      showToast({ title: 'Your account was deleted' });
    },
  });

  return (
    <FormScreen
      header={<Header title="Delete account" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      {!isOnline && (
        <Banner
          variant="neutral"
          title="You’re offline"
          message="Connect to delete your account."
        />
      )}
      <Card className="gap-2">
        <IconDisc icon={Delete02Icon} tone="danger" size={48} />
        <Text variant="heading" role="heading" className="pt-2">
          This can’t be undone
        </Text>
        <Text color="muted">
          Every job, recording, transcript, proposal, rate and template is removed from our server
          and this phone. A paid plan is canceled right away.
        </Text>
        <Text color="muted">Proposals you’ve emailed stay with your customers.</Text>
      </Card>
      {/* The return key only closes the keyboard, so that deleting takes a deliberate tap. */}
      <PasswordField control={form.control} name="password" returnKeyType="done" />
    </FormScreen>
  );
}
