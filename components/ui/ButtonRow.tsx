import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Lays buttons out side by side, and wraps them onto separate lines when their labels need it. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) =>
        child ? <View className="min-w-[40%] max-w-full grow">{child}</View> : null,
      )}
    </View>
  );
}
