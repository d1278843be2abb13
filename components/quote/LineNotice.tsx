import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';

interface LineNoticeProps extends StatusChipProps {
  message?: string;
  action?: ButtonAction;
}

/** A line's status, with the action that settles it. */
export function LineNotice({ message, action, ...chipProps }: LineNoticeProps): ReactElement {
  return (
    <View>
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <View className="max-w-full py-1">
          <StatusChip {...chipProps} />
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="min-h-touch min-w-touch justify-center active:opacity-60"
          >
            <Text variant="label" color="primary">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {message ? (
        <Text variant="caption" color="muted" className="-mt-1 pb-2">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
