import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/illustrations/Illustration';
import { LogoMark } from '@/components/ui/LogoMark';
import { Text } from '@/components/ui/Text';

/** On a shorter screen, the illustration and the message would push the form out of view. */
const MIN_FULL_HEADING_HEIGHT = 780;

interface AuthHeadingProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function AuthHeading({ illustration, title, message }: AuthHeadingProps): ReactElement {
  const isTall = useWindowDimensions().height >= MIN_FULL_HEADING_HEIGHT;
  return (
    <View className="grow gap-4 px-1 pt-2">
      <View className="flex-row items-center gap-2.5">
        <LogoMark size={36} />
        <Text variant="title">Scopewright</Text>
      </View>
      <View className="grow items-center justify-center">
        {isTall && <Illustration name={illustration} width={236} />}
      </View>
      <View className="gap-1">
        <Text variant="display" role="heading">
          {title}
        </Text>
        {isTall && <Text color="muted">{message}</Text>}
      </View>
    </View>
  );
}
