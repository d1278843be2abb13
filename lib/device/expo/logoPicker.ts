import type { LogoPicker } from '../logoPicker';

export const expoLogoPicker: LogoPicker = {};
