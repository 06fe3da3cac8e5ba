import { routes } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { madeOf, ruleOf } from '../../redux/commands';
import { selectRecords } from '../../redux/selectors';
import type { Command } from '../../redux/slice/outboxSlice';

export function useCommandTitle(command: Command): string {
  const { t } = useTranslation();
  return useAppSelector(state => {
    // A waiting delete has already taken its record out of the view.
    const records =
      routes[command.route].method === 'DELETE'
        ? state.cache
        : selectRecords(state);
    return (
      ruleOf(command)?.describe(records, madeOf(command, state.account)) ??
      t('sync.commands.other')
    );
  });
}
