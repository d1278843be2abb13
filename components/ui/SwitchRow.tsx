import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { ToggleRow, type ToggleRowProps } from './ToggleRow';

export function SwitchRow(props: ToggleRowProps): ReactElement {
  const colors = useThemeColors();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={props.value}
        thumbColor={colors.onFill}
        trackColor={{ false: colors.outline, true: colors.primary }}
      />
    </View>
  );
  return <ToggleRow role="switch" trailing={indicator} {...props} />;
}
