import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { CopyText, ShareText } from './platformTypes';

export const copyText: CopyText = async text => Clipboard.setString(text);

export const shareText: ShareText = async text => {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
};
