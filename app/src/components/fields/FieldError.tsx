import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MetaItem } from '../labels/MetaItem';

type Props = { message: string };

export const FieldError = ({ message }: Props): ReactElement => {
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite">
      <MetaItem bold icon="alert-circle" color="badInk" label={message} />
    </View>
  );
};
