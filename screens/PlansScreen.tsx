import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function PlansScreen(): ReactElement {
  return <Text>Plans is not built yet</Text>;
}
