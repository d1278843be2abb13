import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { JobDetailsSheet } from '@/components/jobs/JobDetailsSheet';
import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useProposals, useQuote } from '@/hooks/useLocalData';
import { useActions } from '@/hooks/useWorkspace';
import type { Job, Quote } from '@/types/records';
import { findSendBlocker } from '@/utils/proposalChecks';
import type { ProposalEmail } from '@/utils/proposalEmail';
import { findDraft } from '@/utils/proposalRevisions';
import { countDefaultedLines, countUnpricedLines } from '@/utils/quoteStatus';

import { BlockedPreview } from './BlockedPreview';
import { describeSendFailure } from './describeSendFailure';
import { DraftFooter } from './DraftFooter';
import { EmailFields } from './EmailFields';
import { ExportButtons } from './ExportButtons';
import { ProposalPages } from './ProposalPages';
import { type DeliveryAction, QuoteQuestionsSheet } from './QuoteQuestionsSheet';
import { QuoteRow } from './QuoteRow';
import { SentRevisions } from './SentRevisions';
import { useDraftPreview } from './useDraftPreview';
import { useEmailForm } from './useEmailForm';
import { usePdfExport } from './usePdfExport';
import type { ProposalSending } from './useProposalSending';

interface DraftProposalProps {
  job: Job;
  sending: ProposalSending;
}

function hasOpenQuestions(quote: Quote): boolean {
  return countUnpricedLines(quote) + countDefaultedLines(quote) > 0;
}

/** A whole screen for the proposal that has yet to be sent. */
export function DraftProposal({ job, sending }: DraftProposalProps): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const quote = useQuote(job.id);
  const draft = findDraft(useProposals(job.id));
  const { blocker: previewBlocker, filesState } = useDraftPreview(job);
  const { canExport, exportPdf } = usePdfExport(filesState);
  const emailForm = useEmailForm(job, draft);
  const isSending = sending.request !== null;
  const { dialogProps } = useDiscardConfirmation(emailForm.hasUnsavedText && !isSending);
  const [openSheet, setOpenSheet] = useState<'customer' | 'questions' | null>(null);
  const [questionedAction, setQuestionedAction] = useState<DeliveryAction>('send');
  const [confirmedQuoteTime, setConfirmedQuoteTime] = useState<string | null>(null);
  const sendBlocker = findSendBlocker(job);
  const isBlocked = previewBlocker !== null || sendBlocker !== null;
  // On a small phone, the failure's banner would otherwise cover the address that it is about.
  const pageHeightRatio = describeSendFailure(sending.outcome, draft) ? 0.18 : 0.3;

  // A blocker replaces the refusal that revealed it, which must not return once it is fixed.
  useEffect(() => {
    if (isBlocked && sending.outcome?.type === 'refused') sending.clearOutcome();
  }, [isBlocked, sending]);

  async function sendEmail(email: ProposalEmail): Promise<void> {
    const proposal = filesState.files?.proposal;
    if (!proposal?.pdfSha256) return;
    // The first proposal's recipient is the customer. A later one may go to someone else.
    if (!job.sentAt && email.recipientEmail !== job.customerEmail) {
      actions.updateJob(job.id, { customerEmail: email.recipientEmail });
    }
    const outcome = await sending.send({
      ...email,
      proposalId: proposal.id,
      pdfSha256: proposal.pdfSha256,
      shouldCopySelf: emailForm.shouldCopySelf,
    });
    if (outcome?.type === 'refused' && outcome.isPreviewOutdated) filesState.reload();
  }

  function deliver(action: DeliveryAction): Promise<void> {
    return action === 'send' ? emailForm.form.handleSubmit(sendEmail)() : exportPdf(action);
  }

  function askOrDeliver(action: DeliveryAction): void {
    Keyboard.dismiss();
    if (quote && hasOpenQuestions(quote) && quote.updatedAt !== confirmedQuoteTime) {
      setQuestionedAction(action);
      setOpenSheet('questions');
    } else {
      void deliver(action);
    }
  }

  function requestDelivery(action: DeliveryAction): void {
    if (sendBlocker === 'overLimit') navigation.navigate('Plans');
    else if (sendBlocker === 'missingCustomerName') setOpenSheet('customer');
    else if (action === 'send') void emailForm.form.handleSubmit(() => askOrDeliver(action))();
    else askOrDeliver(action);
  }

  return (
    <FormScreen
      header={
        <Header
          title="Proposal"
          subtitle={job.customerName}
          onBack={navigation.goBack}
          actions={
            !previewBlocker && (
              <ExportButtons isDisabled={!canExport || isSending} onPress={requestDelivery} />
            )
          }
        />
      }
      footer={
        !previewBlocker && (
          <DraftFooter
            blocker={sendBlocker}
            draft={draft}
            sending={sending}
            hasPages={filesState.files !== null}
            onPress={() => requestDelivery('send')}
          />
        )
      }
    >
      <RejectedChanges jobId={job.id} />
      {previewBlocker ? (
        <BlockedPreview jobId={job.id} blocker={previewBlocker} />
      ) : (
        <>
          <ProposalPages state={filesState} heightRatio={pageHeightRatio} />
          <QuoteRow jobId={job.id} quote={quote} />
          <EmailFields emailForm={emailForm} isEditable={!isSending} />
        </>
      )}
      <SentRevisions jobId={job.id} />

      <JobDetailsSheet
        isVisible={openSheet === 'customer'}
        job={job}
        title="Customer"
        isNameRequired
        onClose={() => setOpenSheet(null)}
      />
      {quote && (
        <QuoteQuestionsSheet
          isVisible={openSheet === 'questions'}
          quote={quote}
          action={questionedAction}
          onClose={() => setOpenSheet(null)}
          onConfirm={() => {
            setConfirmedQuoteTime(quote.updatedAt);
            void deliver(questionedAction);
          }}
        />
      )}
      <DiscardDialog {...dialogProps} />
    </FormScreen>
  );
}
