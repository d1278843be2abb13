import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ICON_SIZES, SCREEN_PADDING, SHADOWS } from '@/constants/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { NOTICE_STYLES, type NoticeVariant } from './noticeStyles';
import { Text } from './Text';
import { useToastClearance } from './toastClearance';
import { TONE_FILL_CLASSES } from './toneClasses';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const BOTTOM_GAP = 12;

interface ToastOptions {
  title: string;
  detail?: string;
  variant?: NoticeVariant;
  onUndo?: () => void;
}

/** Shows a toast in place of the current one. */
export function showToast(options: ToastOptions): void {
  const isLong = options.onUndo !== undefined || options.variant === 'error';
  Toast.show({
    type: 'notice',
    props: options,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [options.title, options.detail].filter(Boolean).join('. '),
  );
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ props, hide }: ToastConfigParams<ToastOptions>): ReactElement {
  const { title, detail, variant = 'success', onUndo } = props;
  const { tone, icon } = NOTICE_STYLES[variant];
  return (
    <View
      className={`w-full max-w-[420px] flex-row items-center gap-3 rounded-card border border-divider p-2.5 ${TONE_FILL_CLASSES[tone]}`}
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View className="h-touch w-touch items-center justify-center rounded-button bg-sheet">
        <Icon icon={icon} color={tone} size={ICON_SIZES.header} />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="neutral" numberOfLines={5}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onUndo ? (
        <Button
          label="Undo"
          variant="text"
          size="compact"
          onPress={() => {
            hide();
            onUndo();
          }}
        />
      ) : (
        <View className="-ml-3 -mr-1.5">
          <IconButton
            icon={Cancel01Icon}
            label="Hide message"
            color="neutral"
            size={ICON_SIZES.row}
            onPress={() => hide()}
          />
        </View>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where Undo could be activated a second time.
const TOAST_CONFIG: ToastConfig = {
  notice: (params) => (params.isVisible ? <ToastCard {...params} /> : null),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library reads `bottomOffset` only when a toast is shown, which is often before navigating.
  const bottom = Math.max(useToastClearance(), insets.bottom);
  return (
    // The library avoids the keyboard only on iOS, and there it covers the sticky footer.
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={{ position: 'absolute', top: 0, left: SCREEN_PADDING, right: SCREEN_PADDING, bottom }}
      testID="toast-host"
    >
      <Toast
        config={TOAST_CONFIG}
        type="notice"
        position="bottom"
        bottomOffset={BOTTOM_GAP}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}
