import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { resetPassword } from '@/lib/api/generated';
import { passwordResetSchema, RESET_CODE_LENGTH } from '@/utils/credentials';

import { AuthSwitch } from './AuthSwitch';
import { PasswordField } from './CredentialFields';

interface NewPasswordFormProps {
  email: string;
  onRequestNewCode: () => void;
}

export function NewPasswordForm({ email, onRequestNewCode }: NewPasswordFormProps): ReactElement {
  const { anonymousClient, startSession } = useSession();
  const { form, isSubmitting, submitForm } = useRequestForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    async sendRequest(values) {
      const { data } = await resetPassword({ client: anonymousClient, body: { ...values, email } });
      await startSession(data);
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />
      <AuthSwitch prompt="No email?" label="Get a new code" onPress={onRequestNewCode} />
    </>
  );
}
