import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TemplatesScreen(): ReactElement {
  return <Text>Templates is not built yet</Text>;
}
