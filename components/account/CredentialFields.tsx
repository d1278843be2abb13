import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { ReturnKeyTypeOptions } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { MIN_PASSWORD_LENGTH } from '@/utils/credentials';

interface CredentialFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  returnKeyType?: ReturnKeyTypeOptions;
  onSubmitEditing?: () => void;
}

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      placeholder="you@yourbusiness.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  label = 'Password',
  ...props
}: CredentialFieldProps<Values, Output> & {
  isNew?: boolean;
  label?: string;
  hint?: string;
}): ReactElement {
  return (
    <FormTextField
      label={label}
      isPassword
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      {...props}
    />
  );
}
