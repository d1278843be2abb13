import type { DeviceSignal } from '@/lib/device/deviceSignal';

function createEventSignal(eventNames: string[], getValue: () => boolean): DeviceSignal {
  return {
    subscribe(listener) {
      const notifyListener = () => listener(getValue());
      notifyListener();
      for (const name of eventNames) addEventListener(name, notifyListener);
      return () => eventNames.forEach((name) => removeEventListener(name, notifyListener));
    },
  };
}

export const browserIsOnline = createEventSignal(['online', 'offline'], () => navigator.onLine);

export const browserIsForeground = createEventSignal(['visibilitychange'], () => !document.hidden);
