import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FormScreen } from '@/components/ui/FormScreen';
import { Illustration, type IllustrationName } from '@/components/ui/illustrations/Illustration';
import { Text } from '@/components/ui/Text';

/** The part of the window's height kept free under the focused input, for the submit button. */
const INPUT_CLEARANCE_RATIO = 0.2;
/** The illustration's width for each point of free height, which leaves it a margin. */
const ILLUSTRATION_SCALE = 1.15;
const MIN_ILLUSTRATION_WIDTH = 112;
const MAX_ILLUSTRATION_WIDTH = 288;

/** Takes the height that the form leaves free, and draws nothing where that is too little. */
function FlexibleIllustration({ name }: { name: IllustrationName }): ReactElement {
  const [height, setHeight] = useState(0);
  const width = Math.min(height * ILLUSTRATION_SCALE, MAX_ILLUSTRATION_WIDTH);
  return (
    <View className="grow" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View className="absolute inset-0 items-center justify-center">
        {width >= MIN_ILLUSTRATION_WIDTH && <Illustration name={name} width={width} />}
      </View>
    </View>
  );
}

interface AuthScreenProps {
  header: ReactNode;
  illustration: IllustrationName;
  title: string;
  message: string;
  children: ReactNode;
}

/** A signed-out screen, whose form sits at the bottom, within a thumb's reach. */
export function AuthScreen({
  header,
  illustration,
  title,
  message,
  children,
}: AuthScreenProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <FormScreen header={header} inputClearance={height * INPUT_CLEARANCE_RATIO}>
      <View className="grow gap-1 px-1">
        <FlexibleIllustration name={illustration} />
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </FormScreen>
  );
}
