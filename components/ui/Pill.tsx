import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface PillProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** An outlined capsule inside a touch target of full height. */
export function Pill({ label, count, isSelected, onPress }: PillProps): ReactElement {
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-touch justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 max-w-72 flex-row items-center gap-1.5 rounded-full border px-4 py-1 ${isSelected ? 'border-primary bg-primary-soft' : 'border-divider'}`}
      >
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="amountSmall" color={color}>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
