import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import WifiOff01Icon from '@hugeicons/core-free-icons/WifiOff01Icon';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { ProposalFilesState } from '@/hooks/useProposalFiles';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { ProposalFiles } from '@/lib/api/generated';
import { formatCount } from '@/utils/formatCount';

import { PageCarousel } from './PageCarousel';
import { fitPage, type PageSize } from './pageSize';

/** Leaves the edge of the next page in view. */
const MAX_WIDTH_RATIO = 0.72;

interface ProposalPagesProps {
  state: ProposalFilesState;
  /** The share of the window's height that a page may take. */
  heightRatio: number;
}

function PageBand({ caption, children }: PropsWithChildren<{ caption: string }>): ReactElement {
  return (
    <View className="gap-2 overflow-hidden rounded-card bg-card-strong pb-2 pt-3">
      {children}
      <Text variant="caption" color="neutral" className="text-center">
        {caption}
      </Text>
    </View>
  );
}

function PageSkeleton({ pageSize }: { pageSize: PageSize }): ReactElement {
  return (
    <Skeleton label="Loading pages">
      <View className="gap-2 self-center overflow-hidden rounded bg-sheet p-3" style={pageSize}>
        <SkeletonBlock className="mb-2 h-5 w-2/5" />
        <SkeletonBlock className="mb-2 h-3.5 w-3/5" />
        <SkeletonBlock className="h-2 w-full" />
        <SkeletonBlock className="h-2 w-11/12" />
        <SkeletonBlock className="h-2 w-full" />
        <SkeletonBlock className="h-2 w-4/5" />
        <SkeletonBlock className="mt-auto h-4 w-2/5 self-end" />
      </View>
    </Skeleton>
  );
}

export function ProposalPages({ state, heightRatio }: ProposalPagesProps): ReactElement {
  const window = useWindowDimensions();
  const isOnline = useIsOnline();
  const [unloadableFiles, setUnloadableFiles] = useState<ProposalFiles | null>(null);
  const pageSize = fitPage(window.width * MAX_WIDTH_RATIO, window.height * heightRatio);
  const { files, errorMessage, reload } = state;
  const hasImageError = files !== null && files === unloadableFiles;

  if (files && !hasImageError) {
    return (
      <PageBand caption={`${formatCount(files.pageUrls.length, 'page')} · Tap to zoom`}>
        <PageCarousel
          pageUrls={files.pageUrls}
          pageSize={pageSize}
          onImageError={() => setUnloadableFiles(files)}
        />
      </PageBand>
    );
  }

  if (isOnline && !errorMessage && !hasImageError) {
    return (
      <PageBand caption="Preparing the pages…">
        <PageSkeleton pageSize={pageSize} />
      </PageBand>
    );
  }

  return (
    <Card className="items-center gap-3 py-6">
      <IconDisc
        icon={isOnline ? AlertCircleIcon : WifiOff01Icon}
        tone={isOnline ? 'danger' : 'primary'}
        size={48}
      />
      <View accessible role="alert" className="gap-1">
        <Text variant="subheading" className="text-center">
          {isOnline ? 'Couldn’t show the pages' : 'You’re offline'}
        </Text>
        <Text color="muted" className="text-center">
          {isOnline
            ? (errorMessage ?? 'Check your connection and try again.')
            : 'The pages will appear when you’re back online.'}
        </Text>
      </View>
      {isOnline && <Button label="Try again" variant="tinted" size="compact" onPress={reload} />}
    </Card>
  );
}
