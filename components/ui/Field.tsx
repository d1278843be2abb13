import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
}

/** Returns the class names of the filled box around an input or a selected value. */
export function getInputBoxClasses({
  isInvalid,
  isFocused,
}: {
  isInvalid: boolean;
  isFocused: boolean;
}): string {
  const box = 'min-h-control flex-row items-center rounded-card border';
  if (isInvalid) return `${box} border-danger bg-invalid`;
  return `${box} bg-card ${isFocused ? 'border-primary' : 'border-divider'}`;
}

/** Puts a label above a control, and its error or hint beneath. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);

  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row gap-1 px-1">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {isRequired && (
          <Text variant="label" color="danger" aria-hidden>
            *
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" accessibilityLiveRegion="polite" color="danger" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
