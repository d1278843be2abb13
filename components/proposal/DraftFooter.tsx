import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { Proposal } from '@/types/records';
import type { SendBlocker } from '@/utils/proposalChecks';

import { describeSendFailure } from './describeSendFailure';
import type { ProposalSending } from './useProposalSending';

const BLOCKER_TEXTS: Record<SendBlocker, { title: string; fixLabel: string }> = {
  overLimit: {
    title: 'This job is over your monthly limit. Upgrade, or send it next month.',
    fixLabel: 'See plans',
  },
  missingCustomerName: { title: 'Who is this proposal for?', fixLabel: 'Add customer name' },
};

interface DraftFooterProps {
  blocker: SendBlocker | null;
  draft: Proposal | undefined;
  sending: ProposalSending;
  hasPages: boolean;
  /** Sends, or opens the fix for `blocker`. */
  onPress: () => void;
}

/** The one next step, under the reason why it is not simply "Send". */
export function DraftFooter(props: DraftFooterProps): ReactElement {
  const { blocker, draft, sending, hasPages, onPress } = props;
  const isOnline = useIsOnline();
  // On a small phone, the keyboard and a banner would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (blocker) {
    return (
      <>
        {!isKeyboardVisible && <Banner variant="warning" title={BLOCKER_TEXTS[blocker].title} />}
        <Button label={BLOCKER_TEXTS[blocker].fixLabel} onPress={onPress} />
      </>
    );
  }
  if (sending.request) return <Button label="Sending…" isLoading onPress={onPress} />;

  const failure = describeSendFailure(sending.outcome, draft);
  return (
    <>
      {failure && !isKeyboardVisible && <Banner {...failure} />}
      {!isOnline && !isKeyboardVisible && (
        <Text color="muted" className="text-center">
          You can send it once you’re online.
        </Text>
      )}
      <Button
        label={failure ? 'Retry' : 'Send'}
        icon={SentIcon}
        isDisabled={!isOnline || !hasPages}
        onPress={onPress}
      />
    </>
  );
}
