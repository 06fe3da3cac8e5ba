import Clipboard from '@react-native-clipboard/clipboard';
import type { CopyText, ShareText } from './platformTypes';

export const copyText: CopyText = async text => Clipboard.setString(text);

export const shareText: ShareText = async text => {
  if (!navigator.canShare?.({ text })) {
    await copyText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'dismissed';
    }
    throw error;
  }
};
