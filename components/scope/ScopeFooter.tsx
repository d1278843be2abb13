import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import { hideToast } from '@/components/ui/Toast';
import { QUOTE_KIND_LABELS } from '@/constants/quoteLabels';
import { ICON_SIZES } from '@/constants/theme';
import { useQuote } from '@/hooks/useLocalData';
import { useActions } from '@/hooks/useWorkspace';
import type { Job, ScopeItem } from '@/types/records';
import { countOpenFlags, getApprovalBlocker } from '@/utils/flags';
import { formatCount } from '@/utils/formatCount';
import { isJobApproved } from '@/utils/jobStatus';
import { formatMoney } from '@/utils/money';
import { isQuoteCurrent } from '@/utils/quoteStatus';

interface ScopeProps {
  job: Job;
  items: readonly ScopeItem[];
}

interface ScopeFooterProps extends ScopeProps {
  missedLineCount: number;
  onReviewFlags: () => void;
  onShowMissedLines: () => void;
}

function ReviewActions({
  job,
  items,
  missedLineCount,
  onReviewFlags,
  onShowMissedLines,
}: ScopeFooterProps): ReactElement {
  const actions = useActions();
  const flagCount = countOpenFlags(items);
  const blocker = getApprovalBlocker(items);
  const missedLabel = `${missedLineCount} possibly missed`;
  const hasMissedLines = missedLineCount > 0;

  function approveScope(): void {
    // An edit's Undo would stay above Send, where a stray tap would change the approved scope.
    hideToast();
    actions.approveJob(job.id);
  }

  return (
    <>
      {blocker !== null && (
        <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3">
          <Text variant="caption" color="muted" aria-live="polite">
            {blocker}
          </Text>
          {hasMissedLines && flagCount > 0 && (
            <Pressable
              role="button"
              onPress={onShowMissedLines}
              className="-mb-2 -mt-3 min-h-touch flex-row items-center pt-1 active:opacity-60"
            >
              <Text variant="chip" color="warning">
                {missedLabel}
              </Text>
              <Icon icon={ArrowRight01Icon} color="warning" size={ICON_SIZES.chip} />
            </Pressable>
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {flagCount > 0 && (
          <Button
            label={formatCount(flagCount, 'open flag')}
            icon={Flag02Icon}
            accessibilityHint="Steps through the flags"
            className="grow"
            onPress={onReviewFlags}
          />
        )}
        {hasMissedLines && flagCount === 0 && (
          <Button
            label={missedLabel}
            variant="secondary"
            className="grow"
            onPress={onShowMissedLines}
          />
        )}
        <Button
          label="Approve"
          isDisabled={blocker !== null}
          accessibilityHint={blocker ?? undefined}
          className="grow"
          onPress={approveScope}
        />
      </View>
    </>
  );
}

function ApprovedActions({ job, items }: ScopeProps): ReactElement {
  const navigation = useNavigation();
  const quote = useQuote(job.id);
  const isOutOfDate = useMemo(
    () => quote !== null && !isQuoteCurrent(quote, items),
    [quote, items],
  );
  const quoteLabel = quote ? 'Edit quote' : 'Build quote';
  const params = { jobId: job.id };
  return (
    <>
      {quote && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color="muted">{QUOTE_KIND_LABELS[quote.kind]}</Text>
          {isOutOfDate ? (
            <StatusChip tone="warning" icon={AlertCircleIcon} label="Out of date" />
          ) : (
            <Text variant="amount">{formatMoney(quote.total)}</Text>
          )}
        </View>
      )}
      <ButtonRow>
        <Button
          label={isOutOfDate ? 'Update quote' : quoteLabel}
          variant={isOutOfDate ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('QuoteBuilder', params)}
        />
        {/* One word keeps both buttons on one row of a small phone. */}
        <Button
          label={job.status === 'sent' ? 'Proposal' : 'Preview'}
          accessibilityLabel="Preview proposal"
          variant={isOutOfDate ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ProposalPreview', params)}
        />
      </ButtonRow>
    </>
  );
}

export function ScopeFooter(props: ScopeFooterProps): ReactElement {
  return (
    <StickyFooter>
      {isJobApproved(props.job) ? <ApprovedActions {...props} /> : <ReviewActions {...props} />}
    </StickyFooter>
  );
}
