import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-card bg-card p-4 ${className}`} {...props} />;
}
