import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { ToggleRowProps } from './SwitchRow';
import { Text } from './Text';

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  className = '',
}: ToggleRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className={`min-h-touch flex-row items-center gap-3 active:opacity-70 ${className}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${value ? 'border-primary-fill bg-primary-fill' : 'border-outline'}`}
      >
        {value && <Icon icon={Tick02Icon} color="onFill" size={16} strokeWidth={3} />}
      </View>
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
