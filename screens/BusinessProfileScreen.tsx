import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function BusinessProfileScreen(): ReactElement {
  return <Text>BusinessProfile is not built yet</Text>;
}
