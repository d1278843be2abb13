import { DeviceContext } from '@/context/ServicesContext';
import type { DeviceServices } from '@/lib/device/deviceServices';

import { useRequiredContext } from './useRequiredContext';

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
