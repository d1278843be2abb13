import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  const box = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${props.value ? 'border-primary-fill bg-primary-fill' : 'border-outline'}`}
    >
      {props.value && <Icon icon={Tick02Icon} color="onFill" size={16} strokeWidth={3} />}
    </View>
  );
  return <ToggleRow role="checkbox" leading={box} {...props} />;
}
