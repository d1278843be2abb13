import type { AxiosAdapter } from 'axios';

import type { DeviceServices } from './device/deviceServices';

/** What an entry point passes to `App`. */
export interface AppServices {
  apiUrl: string;
  device: DeviceServices;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
}
