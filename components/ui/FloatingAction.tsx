import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { Pressable } from 'react-native';

import { ICON_SIZES, SCREEN_PADDING, SHADOWS } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Text } from './Text';
import { useReserveToastClearance } from './toastClearance';

const HEIGHT = 56;

export function FloatingAction({ icon, label, onPress }: Required<ButtonAction>): ReactElement {
  const bottom = SCREEN_PADDING + useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  useReserveToastClearance(tabBarHeight + bottom + HEIGHT);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-4 flex-row items-center gap-2 rounded-full bg-primary-fill pl-5 pr-6 active:opacity-80"
      style={{ height: HEIGHT, bottom, boxShadow: SHADOWS.glow }}
    >
      <PrimaryGradient borderRadius={HEIGHT / 2} />
      <Icon icon={icon} color="onFill" size={ICON_SIZES.header} />
      <Text variant="button" color="onFill" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}
