import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { requestPasswordReset } from '@/lib/api/generated';
import { resetRequestSchema } from '@/utils/credentials';

import { EmailField } from './CredentialFields';

interface ResetRequestFormProps {
  email: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({ email, onCodeSent }: ResetRequestFormProps): ReactElement {
  const { anonymousClient } = useSession();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    async sendRequest(body) {
      await requestPasswordReset({ client: anonymousClient, body });
      onCodeSent(body.email);
    },
  });

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
