import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

interface PageImageProps extends Pick<
  ImageProps,
  'accessibilityLabel' | 'allowDownscaling' | 'onError'
> {
  uri: string;
  style: ViewStyle;
}

/** A page on white paper. It is cached in memory only, since it holds a customer's details. */
export function PageImage({ uri, style, ...imageProps }: PageImageProps): ReactElement {
  const colors = useThemeColors();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View className="bg-on-fill" style={style}>
      {!isLoaded && (
        <ActivityIndicator aria-hidden color={colors.primaryFill} className="absolute inset-0" />
      )}
      <Image
        source={{ uri }}
        cachePolicy="memory"
        onLoad={() => setIsLoaded(true)}
        style={{ flex: 1 }}
        {...imageProps}
      />
    </View>
  );
}
