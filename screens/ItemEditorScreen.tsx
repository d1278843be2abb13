import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ItemEditorScreen(): ReactElement {
  return <Text>ItemEditor is not built yet</Text>;
}
