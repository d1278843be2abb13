import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { Pressable, View } from 'react-native';

import { ICON_SIZES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconSource } from './Icon';
import { TabUnderline } from './TabUnderline';
import { Text } from './Text';
import { useBottomBarLayout } from './toastClearance';

/** Returns the `tabBarIcon` option of a tab screen. */
export function createTabBarIcon(icon: IconSource): (props: { focused: boolean }) => ReactElement {
  return function TabBarIcon({ focused }) {
    return <Icon icon={icon} size={ICON_SIZES.header} color={focused ? 'primary' : 'muted'} />;
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const handleLayout = useBottomBarLayout((event) =>
    reportHeight?.(event.nativeEvent.layout.height),
  );
  return (
    <View
      onLayout={handleLayout}
      className="border-t border-divider bg-background"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      <View role="tablist" className="flex-row">
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={selectTab}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: colors[color],
                size: ICON_SIZES.header,
              })}
              <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Pressable>
          );
        })}
        <TabUnderline
          selectedIndex={state.index}
          tabCount={state.routes.length}
          className="h-[3px] w-7 self-center"
        />
      </View>
    </View>
  );
}
