export type LogoPicker = object;
