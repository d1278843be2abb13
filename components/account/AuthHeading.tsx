import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LogoMark } from '@/components/ui/LogoMark';
import { Text } from '@/components/ui/Text';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-6 px-1 pb-2 pt-4">
      <View className="flex-row items-center gap-3">
        <LogoMark size={44} />
        <Text variant="title">Scopewright</Text>
      </View>
      <View className="gap-1.5">
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
    </View>
  );
}
