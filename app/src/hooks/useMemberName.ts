import { useTranslation } from 'react-i18next';
import { useAppSelector } from './useAppSelector';

/** What to call a teammate, present or past. */
export function useMemberName(): (
  memberId: string | null,
  form?: 'full' | 'first',
) => string {
  const { t } = useTranslation();
  const members = useAppSelector(state => state.cache.member);
  return (memberId, form = 'full') => {
    const name = memberId ? members[memberId]?.name : t('common.appName');
    return (
      (form === 'first' ? name?.split(' ')[0] : name) || t('team.formerMember')
    );
  };
}
