import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Text } from './Text';

interface GroupHeadingProps {
  title: string;
  /** Secondary text at the right, such as a count or a subtotal. */
  detail?: string;
  action?: ReactNode;
  /** True when no row follows. */
  isLast?: boolean;
  className?: string;
}

/** The heading strip of a grouped card, usable as an item of a virtualized list. */
export function GroupHeading({
  title,
  detail,
  action,
  isLast = false,
  className = '',
}: GroupHeadingProps): ReactElement {
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-t-card bg-card-strong pl-4 ${action ? 'pr-1' : 'pr-4'} ${isLast ? 'rounded-b-card' : ''} ${className}`}
    >
      <Text variant="subheading" role="heading" className="flex-1 py-3 pr-3">
        {title}
      </Text>
      {detail ? (
        <Text variant="amountSmall" color="muted">
          {detail}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

interface GroupRowProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  /** Controls at the right edge, outside the row's own touch target. */
  action?: ReactNode;
  /** True when no heading or row precedes. */
  isFirst?: boolean;
  isLast?: boolean;
}

/** A row of a grouped card, usable as an item of a virtualized list. */
export function GroupRow({
  children,
  action,
  isFirst = false,
  isLast = false,
  className = '',
  ...pressableProps
}: GroupRowProps): ReactElement {
  const contentClasses = `min-h-control flex-1 justify-center self-stretch py-3 pl-4 ${action ? 'pr-1' : 'pr-4'} ${className}`;
  return (
    <View
      className={`flex-row items-center overflow-hidden bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {pressableProps.onPress ? (
        <Pressable
          role="button"
          className={`active:bg-card-strong ${contentClasses}`}
          {...pressableProps}
        >
          {children}
        </Pressable>
      ) : (
        <View className={contentClasses}>{children}</View>
      )}
      {action ? <View className="flex-row items-center self-stretch pr-1">{action}</View> : null}
      {!isLast && <View className="absolute bottom-0 left-4 right-0 h-px bg-divider" />}
    </View>
  );
}

interface GroupedCardProps extends Omit<GroupHeadingProps, 'isLast' | 'title'> {
  title?: string;
  children: ReactNode;
}

/** A whole group, for short content. Its rows need neither `isFirst` nor `isLast`. */
export function GroupedCard({
  title,
  detail,
  action,
  className = '',
  children,
}: GroupedCardProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card bg-card ${className}`}>
      {title ? <GroupHeading title={title} detail={detail} action={action} /> : null}
      {/* The negative margin clips the last row's divider, also at a fractional position. */}
      <View className="-mb-0.5">{children}</View>
    </View>
  );
}
