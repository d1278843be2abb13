import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconSource } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'text' | 'dangerText';

/** The label and handler of a button that another component renders. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconSource;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
}

const VARIANT_STYLES: Record<
  ButtonVariant,
  { color: ColorName; enabled: string; disabled: string }
> = {
  primary: { color: 'onFill', enabled: 'bg-primary-fill', disabled: 'bg-card-strong' },
  secondary: {
    color: 'foreground',
    enabled: 'border border-outline',
    disabled: 'border border-divider opacity-60',
  },
  tinted: { color: 'primary', enabled: 'bg-primary-soft', disabled: 'bg-card-strong' },
  danger: { color: 'onFill', enabled: 'bg-danger-fill', disabled: 'bg-card-strong' },
  text: { color: 'primary', enabled: '', disabled: 'opacity-60' },
  dangerText: { color: 'danger', enabled: '', disabled: 'opacity-60' },
};

const SIZE_CLASSES = { regular: 'min-h-control px-4', compact: 'min-h-touch px-3' };

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const styles = VARIANT_STYLES[variant];
  const color = isDisabled ? 'muted' : styles.color;
  // A border takes the place of padding, so that adjacent buttons keep one height at any text size.
  const paddingClass = variant === 'secondary' ? 'py-[7px]' : 'py-2';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-button active:opacity-70 ${paddingClass} ${SIZE_CLASSES[size]} ${isDisabled ? styles.disabled : styles.enabled} ${className}`}
    >
      {variant === 'primary' && !isDisabled && <PrimaryGradient />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <Text
        variant={size === 'compact' ? 'label' : 'button'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
