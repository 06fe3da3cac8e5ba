import { formatNumber } from '../../format';
import { i18n } from '../../i18n';

export function countCandidates(count: number): string {
  return i18n.t('bulk.candidates', { count, total: formatNumber(count) });
}
