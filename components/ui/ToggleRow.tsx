import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

export interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

interface ToggleRowParts {
  role: 'checkbox' | 'switch';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The whole row is the control. `leading` and `trailing` only display `value`. */
export function ToggleRow({
  role,
  leading,
  trailing,
  label,
  description,
  value,
  onChange,
  className = '',
}: ToggleRowProps & ToggleRowParts): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className={`min-h-touch flex-row items-center gap-3 active:opacity-70 ${className}`}
    >
      {leading}
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
