import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { SCREEN_PADDING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { PageSize } from './pageSize';
import { PageViewer } from './PageViewer';

const PAGE_GAP = 12;

interface PageCarouselProps {
  pageUrls: string[];
  pageSize: PageSize;
  onImageError: () => void;
}

/** A full-bleed row of pages, each of which opens the zoomable viewer. */
export function PageCarousel({
  pageUrls,
  pageSize,
  onImageError,
}: PageCarouselProps): ReactElement {
  const colors = useThemeColors();
  const { width: windowWidth } = useWindowDimensions();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const [viewedIndex, setViewedIndex] = useState(0);

  function openViewer(index: number): void {
    setViewedIndex(index);
    setIsViewerVisible(true);
  }

  return (
    <View style={{ marginHorizontal: -SCREEN_PADDING }}>
      <FlatList
        horizontal
        data={pageUrls}
        keyExtractor={(uri) => uri}
        initialNumToRender={2}
        windowSize={3}
        snapToInterval={pageSize.width + PAGE_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          gap: PAGE_GAP,
          paddingHorizontal: (windowWidth - pageSize.width) / 2,
        }}
        renderItem={({ item: uri, index }) => (
          <Pressable
            role="button"
            aria-label={`Page ${index + 1} of ${pageUrls.length}`}
            accessibilityHint="Opens the page at full screen"
            onPress={() => openViewer(index)}
            className="overflow-hidden rounded-lg border border-divider bg-on-fill active:opacity-70"
            style={pageSize}
          >
            <ActivityIndicator
              aria-hidden
              color={colors.primaryFill}
              className="absolute inset-0"
            />
            <Image
              source={{ uri }}
              cachePolicy="memory"
              priority={index === 0 ? 'high' : 'normal'}
              onError={onImageError}
              style={{ flex: 1 }}
            />
          </Pressable>
        )}
      />
      <PageViewer
        isVisible={isViewerVisible}
        pageUrls={pageUrls}
        initialIndex={viewedIndex}
        onClose={() => setIsViewerVisible(false)}
        onImageError={onImageError}
      />
    </View>
  );
}
