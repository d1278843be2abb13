import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { type ReactElement, useRef, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/theme';

import { PageImage } from './PageImage';
import { fitPage } from './pageSize';

const MAX_SCALE = 3.5;

interface PageViewerProps {
  isVisible: boolean;
  pageUrls: string[];
  initialIndex: number;
  onClose: () => void;
  onImageError: () => void;
}

function ViewerContent(props: PageViewerProps): ReactElement {
  const { pageUrls, initialIndex, onClose, onImageError } = props;
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View
      className="flex-1 bg-card-strong"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center pl-4 pr-2">
        <Text variant="subheading" role="heading" aria-live="polite" className="flex-1">
          Page {pageIndex + 1} of {pageUrls.length}
        </Text>
        <IconButton icon={Cancel01Icon} label="Close" onPress={() => onClose()} />
      </View>
      <View className="flex-1" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        {layout && (
          <Gallery
            ref={gallery}
            data={pageUrls}
            initialIndex={initialIndex}
            windowSize={3}
            maxScale={MAX_SCALE}
            tapOnEdgeToItem={false}
            onIndexChange={setPageIndex}
            renderItem={(uri, index) => (
              <PageImage
                uri={uri}
                accessibilityLabel={`Page ${index + 1}`}
                allowDownscaling={false}
                onError={onImageError}
                style={fitPage(layout.width - SCREEN_PADDING, layout.height)}
              />
            )}
          />
        )}
      </View>
      <View className="min-h-14 flex-row items-center px-2">
        <IconButton
          icon={ArrowLeft01Icon}
          label="Previous page"
          isDisabled={pageIndex === 0}
          onPress={() => gallery.current?.setIndex(pageIndex - 1)}
        />
        <Text variant="caption" color="neutral" className="flex-1 text-center">
          Pinch or double-tap to zoom
        </Text>
        <IconButton
          icon={ArrowRight01Icon}
          label="Next page"
          isDisabled={pageIndex === pageUrls.length - 1}
          onPress={() => gallery.current?.setIndex(pageIndex + 1)}
        />
      </View>
    </View>
  );
}

/** The pages at full screen, with zoom. */
export function PageViewer(props: PageViewerProps): ReactElement {
  return (
    <Overlay isVisible={props.isVisible} onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}
