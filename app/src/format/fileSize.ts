import { i18n } from '../i18n';
import { formatNumber } from './number';

const STEP = 1024;

export function formatFileSize(bytes: number): string {
  if (bytes < STEP) {
    return i18n.t('common.fileSize.bytes', { size: bytes });
  }
  const kilobytes = Math.round(bytes / STEP);
  return kilobytes < STEP
    ? i18n.t('common.fileSize.kilobytes', { size: kilobytes })
    : i18n.t('common.fileSize.megabytes', {
        size: formatNumber(kilobytes / STEP),
      });
}
