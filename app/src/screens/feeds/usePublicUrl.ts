import { urlOf, type RouteName } from '@deskhand/core';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector } from '../../hooks';
import { selectAgency } from '../../redux/selectors';

/** The address at which outsiders reach one of the agency's public routes. */
export function usePublicUrl(): (route: RouteName, id?: string) => string {
  const { api } = useSyncEngine();
  const { feedToken, publicUrl } = useAppSelector(selectAgency);
  return (route, id = '') =>
    (publicUrl ?? api.serverUrl) + urlOf(route, { params: { feedToken, id } });
}
