import type { LogoPicker } from '@/lib/device/logoPicker';

export function createFakeLogoPicker(): LogoPicker {
  return { pickLogo: async () => ({ uri: 'file:///logo.png', mimeType: 'image/png' }) };
}
