import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function RecorderScreen(): ReactElement {
  return <Text>Recorder is not built yet</Text>;
}
