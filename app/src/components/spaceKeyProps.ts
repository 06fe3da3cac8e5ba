import type { Role } from 'react-native';

/** Phones press any focused control on Space by themselves. */
export const spaceKeyProps = (_role: Role): object | undefined => undefined;
