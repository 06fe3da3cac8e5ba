import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Avatar } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { radius } from '../../../theme';
import { selectFeedChoices } from '../selectors';

export const markSize = 44;

/** The agency's saved logo, or its initials. */
export const AgencyMark = (): ReactElement => {
  const { api } = useSyncEngine();
  const { name, feedToken } = useAppSelector(selectAgency);
  const { logoFileId: id } = useAppSelector(selectFeedChoices);
  return id ? (
    <Image
      aria-hidden
      resizeMode="contain"
      source={{ uri: api.target('getLogo', { params: { feedToken, id } }).url }}
      style={styles.logo}
    />
  ) : (
    <Avatar firm name={name} size={markSize} />
  );
};

const styles = StyleSheet.create({
  logo: {
    width: markSize,
    height: markSize,
    borderRadius: radius.control,
    // Logos are drawn for white, in either theme.
    backgroundColor: 'white',
  },
});
