import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectIsManager } from '../../../redux/selectors';
import { useMailbox } from '../useMailbox';

type Props = { style?: StyleProp<ViewStyle> };

/** Without this banner, a failed connection is indistinguishable from having no new mail. */
export const MailboxErrorBanner = ({ style }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const isManager = useAppSelector(selectIsManager);
  const mailbox = useMailbox().data?.mailbox;
  if (!mailbox || mailbox.status === 'connected') {
    return null;
  }
  const { address } = mailbox;
  const fixAction = {
    label: t('mailbox.health.fix'),
    onPress: () => open('Mailbox'),
  };
  return (
    <Banner
      hue="amber"
      message={t('mailbox.health.stopped')}
      detail={isManager ? address : t('mailbox.health.askManager', { address })}
      action={isManager ? fixAction : undefined}
      style={style}
    />
  );
};
