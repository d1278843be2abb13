import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function NewJobScreen(): ReactElement {
  return <Text>NewJob is not built yet</Text>;
}
