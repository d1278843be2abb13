import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LogoMark } from '@/components/ui/LogoMark';
import { Text } from '@/components/ui/Text';

export function BrandHeader(): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2.5 px-5">
      <LogoMark size={36} />
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        Scopewright
      </Text>
    </View>
  );
}
