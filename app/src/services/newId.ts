import uuid from 'react-native-uuid';

/** An id for something made on this device. It draws on `Math.random`, so it is never a secret. */
export function newId(): string {
  return uuid.v4();
}
