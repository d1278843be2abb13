import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from './GroupedCard';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="label" color="muted" role="heading" className="px-1">
          {title}
        </Text>
      ) : null}
      <GroupedCard>{children}</GroupedCard>
    </View>
  );
}

interface SettingsRowProps {
  icon: IconSource;
  label: string;
  description?: string;
  /** A short current value, shown before the chevron. */
  value?: string;
  isDestructive?: boolean;
  /** False for a row that acts without opening a screen. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  hasChevron = true,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <GroupRow onPress={onPress}>
      <View className="min-h-8 flex-row items-center gap-3">
        <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />
        <View className="flex-1">
          <Text variant="bodyLarge" color={isDestructive ? 'danger' : 'foreground'}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="muted" numberOfLines={1} className="max-w-[40%]">
            {value}
          </Text>
        ) : null}
        {onPress && hasChevron && <Icon icon={ArrowRight01Icon} color="muted" />}
      </View>
    </GroupRow>
  );
}
