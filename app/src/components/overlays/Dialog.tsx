import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, sizes, spacing, type Hue } from '../../theme';
import type { Action } from '../action';
import { Button, type ButtonVariant } from '../buttons/Button';
import type { IconName } from '../Icon';
import { IconTile } from '../labels/IconTile';
import { FormScrollView } from '../layout/FormScrollView';
import { scrollKeyboardProps } from '../platformProps';
import { Text } from '../Text';
import { Overlay } from './Overlay';

type Props = {
  visible: boolean;
  /** Called by Cancel, the scrim, Esc and Back; never by an action. */
  onClose: () => void;
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  actions: readonly (Action & { variant?: ButtonVariant; busy?: boolean })[];
  cancelLabel?: string;
  children?: ReactNode;
};

export const Dialog = ({
  visible,
  onClose,
  icon,
  hue,
  title,
  message,
  actions,
  cancelLabel,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      width={sizes.dialog}
    >
      <FormScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
        {...scrollKeyboardProps}
      >
        <View style={styles.question}>
          <IconTile round icon={icon} hue={hue} size={48} />
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            centered
            style={styles.line}
          >
            {title}
          </Text>
          {message ? (
            <Text color="inkSoft" centered style={styles.line}>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'solid' : 'outline'}
              {...action}
            />
          ))}
          <Button
            variant="quiet"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose()}
          />
        </View>
      </FormScrollView>
    </Overlay>
  );
};

const useStyles = makeStyles(colors => ({
  dialog: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
  question: { alignItems: 'center', gap: spacing.sm },
  line: { alignSelf: 'stretch' },
  actions: { gap: spacing.sm },
}));
