import type { LogoPicker } from '@/lib/device/logoPicker';

export const browserLogoPicker: LogoPicker = {};
