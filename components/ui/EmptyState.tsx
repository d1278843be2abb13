import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Button, type ButtonAction } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Centers itself in the free space of its scrolling parent. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <View className="grow items-center justify-center gap-4 p-4">
      <Illustration name={illustration} width={isShort ? 150 : 240} />
      <View className="max-w-[320px] gap-1.5">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {(action || secondaryAction) && (
        <View className="min-w-[220px] max-w-full gap-1 pt-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
