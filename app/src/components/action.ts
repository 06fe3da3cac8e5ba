import type { IconName } from './Icon';

/** Something a person can do, for the components that draw their own buttons. */
export type Action = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
};
