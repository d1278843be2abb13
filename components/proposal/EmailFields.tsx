import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalData } from '@/hooks/useLocalData';

import type { EmailForm } from './useEmailForm';

interface EmailFieldsProps {
  emailForm: EmailForm;
  isEditable: boolean;
}

export function EmailFields({ emailForm, isEditable }: EmailFieldsProps): ReactElement {
  const { form, shouldCopySelf, setShouldCopySelf } = emailForm;
  const contractorEmail = useLocalData(({ profile, account }) => profile?.email || account?.email);
  return (
    <>
      <FormTextField
        control={form.control}
        name="recipientEmail"
        label="Recipient email"
        isRequired
        editable={isEditable}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        // Autofill would offer the contractor's own address.
        autoComplete="off"
        returnKeyType="done"
      />
      <FormTextField
        control={form.control}
        name="message"
        label="Message"
        multiline
        editable={isEditable}
      />
      <View className="px-1">
        <SwitchRow
          label="Send me a copy"
          description={contractorEmail && `To\u00a0${contractorEmail}`}
          value={shouldCopySelf}
          onChange={setShouldCopySelf}
        />
      </View>
    </>
  );
}
