import uuid from 'react-native-uuid';

/** For record ids only: the library draws from `Math.random()`, which is unfit for secrets. */
export function createId(): string {
  return uuid.v4();
}
