import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function RateImportScreen(): ReactElement {
  return <Text>RateImport is not built yet</Text>;
}
