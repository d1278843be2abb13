import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { ProfileGate } from '@/components/profile/ProfileGate';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { showToast } from '@/components/ui/Toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useActions } from '@/hooks/useWorkspace';
import type { Profile } from '@/types/records';
import { proposalTermsSchema } from '@/utils/profileForm';

const TITLE = 'Proposal terms';
/** The part of the window's height that the terms input takes. Longer text scrolls inside it. */
const TERMS_HEIGHT_RATIO = 0.36;

function ProposalTermsForm({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const termsHeight = useWindowDimensions().height * TERMS_HEIGHT_RATIO;
  const form = useForm({
    defaultValues: {
      validityDays: String(profile.validityDays),
      proposalTerms: profile.proposalTerms,
    },
    resolver: zodResolver(proposalTermsSchema),
  });
  const { dialogProps, allowRemoval } = useDiscardConfirmation(form.formState.isDirty);

  const submitForm = form.handleSubmit((terms) => {
    if (!navigation.isFocused() || !actions.updateProfile(terms)) return;
    showToast({ title: 'Proposal terms saved' });
    allowRemoval();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header title={TITLE} onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={form.control}
        name="validityDays"
        label="Valid for"
        isRequired
        hint="Sets each proposal’s “Valid until” date."
        suffix="days"
        keyboardType="number-pad"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('proposalTerms')}
      />
      <FormTextField
        control={form.control}
        name="proposalTerms"
        label="Terms"
        placeholder="Deposit, payment schedule, change orders, warranty"
        hint="Printed above the signature lines. Proposals you’ve already sent don’t change."
        multiline
        style={{ minHeight: termsHeight, maxHeight: termsHeight }}
      />
      <DiscardDialog {...dialogProps} />
    </FormScreen>
  );
}

export function ProposalTermsScreen(): ReactElement {
  return (
    <ProfileGate title={TITLE}>{(profile) => <ProposalTermsForm profile={profile} />}</ProfileGate>
  );
}
