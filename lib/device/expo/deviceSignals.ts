import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceSignal } from '../deviceSignal';

// NetInfo's reachability check polls a third party's server. A failed request tells the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const expoIsOnline: DeviceSignal = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
};

export const expoIsForeground: DeviceSignal = {
  subscribe(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
