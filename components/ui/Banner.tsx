import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ButtonAction } from './Button';
import { Icon, type IconSource } from './Icon';
import { NOTICE_STYLES, type NoticeVariant } from './noticeStyles';
import { Text } from './Text';
import { TONE_FILL_CLASSES } from './toneClasses';

interface BannerProps {
  variant?: NoticeVariant;
  title: string;
  message?: string;
  icon?: IconSource;
  action?: Omit<ButtonAction, 'icon'>;
  className?: string;
}

export function Banner({
  variant = 'info',
  title,
  message,
  icon,
  action,
  className = '',
}: BannerProps): ReactElement {
  const { tone, icon: defaultIcon } = NOTICE_STYLES[variant];
  return (
    <View
      className={`flex-row gap-2.5 rounded-card px-3.5 ${TONE_FILL_CLASSES[tone]} ${className}`}
    >
      <View className={message ? 'pt-3' : 'justify-center'}>
        <Icon icon={icon ?? defaultIcon} color={tone} />
      </View>
      <View className={`flex-1 ${message ? '' : 'flex-row flex-wrap items-center gap-x-3'}`}>
        <View
          accessible
          role={variant === 'error' ? 'alert' : undefined}
          aria-live="polite"
          className={message ? 'py-3' : 'grow basis-40 py-3'}
        >
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? <Text color="neutral">{message}</Text> : null}
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className={`min-h-touch min-w-touch justify-center active:opacity-60 ${message ? '-mt-3 self-start py-2.5' : ''}`}
          >
            <Text variant="label" color={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
