import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Text } from './Text';

export interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

/** The whole row is the control. The switch only displays `value`. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  className = '',
}: ToggleRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className={`min-h-touch flex-row items-center gap-3 active:opacity-70 ${className}`}
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      </View>
    </Pressable>
  );
}
