import type { LogoPicker } from '@/lib/device/logoPicker';

export function createFakeLogoPicker(): LogoPicker {
  return {};
}
