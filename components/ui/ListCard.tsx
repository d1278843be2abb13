import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface ListCardProps {
  title: string;
  description?: string;
  chips?: ReactNode;
  /** Its children are spread between the card's two edges. */
  footer?: ReactNode;
  /** An `IconButton` for the top right corner. */
  action?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function ListCard({
  title,
  description,
  chips,
  footer,
  action,
  className,
  ...pressableProps
}: ListCardProps): ReactElement {
  const actionClearance = action ? 'pr-8' : '';
  return (
    <View className={className}>
      <Pressable
        role="button"
        className="gap-2.5 rounded-card bg-card p-4 active:bg-card-strong"
        {...pressableProps}
      >
        {chips ? (
          <View className={`flex-row flex-wrap items-center gap-2 ${actionClearance}`}>
            {chips}
          </View>
        ) : null}
        <View className={`gap-0.5 ${chips ? '' : actionClearance}`}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {description ? (
            <Text color="muted" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        {footer ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">{footer}</View>
        ) : null}
      </Pressable>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {action ? <View className="absolute right-1 top-1.5">{action}</View> : null}
    </View>
  );
}
