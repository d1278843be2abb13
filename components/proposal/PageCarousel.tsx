import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';

import { SCREEN_PADDING } from '@/constants/theme';

import { PageImage } from './PageImage';
import type { PageSize } from './pageSize';
import { PageViewer } from './PageViewer';

const PAGE_GAP = 12;
const SCROLL_THROTTLE_MS = 50;
/** On each side of the centered page. The server renders a page only when it is requested. */
const PRELOADED_PAGE_COUNT = 2;

interface PageCarouselProps {
  pageUrls: string[];
  pageSize: PageSize;
  onImageError: () => void;
}

/** A row of pages as wide as the screen's padded content, each of which opens the zoomable viewer. */
export function PageCarousel({
  pageUrls,
  pageSize,
  onImageError,
}: PageCarouselProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const [viewedIndex, setViewedIndex] = useState(0);
  const [centeredIndex, setCenteredIndex] = useState(0);
  const pageInterval = pageSize.width + PAGE_GAP;

  function openViewer(index: number): void {
    setViewedIndex(index);
    setIsViewerVisible(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        snapToInterval={pageInterval}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setCenteredIndex(Math.round(nativeEvent.contentOffset.x / pageInterval))
        }
        contentContainerStyle={{
          gap: PAGE_GAP,
          paddingHorizontal: (windowWidth - pageSize.width) / 2 - SCREEN_PADDING,
        }}
      >
        {pageUrls.map((uri, index) => (
          <Pressable
            key={uri}
            role="button"
            aria-label={`Page ${index + 1} of ${pageUrls.length}`}
            accessibilityHint="Opens the page at full screen"
            onPress={() => openViewer(index)}
            className="overflow-hidden rounded bg-on-fill active:opacity-70"
            style={pageSize}
          >
            {Math.abs(index - centeredIndex) <= PRELOADED_PAGE_COUNT && (
              <PageImage uri={uri} style={{ flex: 1 }} onError={onImageError} />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <PageViewer
        isVisible={isViewerVisible}
        pageUrls={pageUrls}
        initialIndex={viewedIndex}
        onClose={() => setIsViewerVisible(false)}
        onImageError={onImageError}
      />
    </>
  );
}
