import { Platform } from 'react-native';

/** What the member's list of signed-in devices calls this one. */
export function deviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
