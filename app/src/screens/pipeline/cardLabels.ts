import { daysSince, formatDate } from '../../format';
import { i18n } from '../../i18n';

export const formatAge = (days: number): string =>
  days > 0
    ? i18n.t('pipeline.days', { count: days })
    : i18n.t('pipeline.today');

export const formatStart = (day: string): string =>
  i18n.t(
    daysSince(day) > 0
      ? 'pipeline.placement.started'
      : 'pipeline.placement.starts',
    { date: formatDate(day) },
  );

/** Looked up once, since every card has them. */
export const cardActionLabels = {
  move: i18n.t('pipeline.move'),
  select: i18n.t('pipeline.select.start'),
};
