import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  return (
    <View className={`min-h-14 flex-row items-center py-1 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
      {onBack && <IconButton icon={ArrowLeft01Icon} label="Back" onPress={() => onBack()} />}
      <View className="flex-1 pr-2">
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
