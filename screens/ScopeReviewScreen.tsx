import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ScopeReviewScreen(): ReactElement {
  return <Text>ScopeReview is not built yet</Text>;
}
