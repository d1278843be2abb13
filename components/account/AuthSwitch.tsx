import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** The line under a signed-out form that leads to another form. */
export function AuthSwitch({ prompt, ...action }: ButtonAction & { prompt: string }): ReactElement {
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-center">
      <Text color="muted">{prompt}</Text>
      <Button variant="text" size="compact" {...action} />
    </View>
  );
}
