import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, type View } from 'react-native';
import { radius, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ScrollIntoViewContext } from '../layout/ScrollIntoViewContext';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export type PickerProps = FieldFrameProps & {
  placeholder?: string;
  disabled?: boolean;
  ref?: Ref<{ focus(): void }>;
};

type Props = PickerProps & {
  text?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
};

/** Looks like a field, but a tap opens something to choose from. */
export const PickerBox = ({
  text,
  placeholder,
  leading,
  icon = 'chevron-down',
  disabled,
  onPress,
  ref,
  ...frame
}: Props): ReactElement => {
  const buttonRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  // On a phone, focusing a button does not scroll to it, so its error could stay off screen.
  useImperativeHandle(ref, () => ({
    focus() {
      buttonRef.current?.focus();
      scrollIntoView?.(buttonRef.current);
    },
  }));

  return (
    <FieldFrame {...frame}>
      <Touchable
        ref={buttonRef}
        aria-label={text ? `${frame.label}, ${text}` : frame.label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        style={styles.target}
      >
        <FieldBox invalid={!!frame.error} disabled={disabled}>
          {leading}
          <Text
            aria-hidden={!text}
            variant="entry"
            color={text ? 'ink' : 'inkSoft'}
            numberOfLines={2}
            style={styles.text}
          >
            {text || placeholder}
          </Text>
          <Icon name={icon} />
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  target: { borderRadius: radius.control, outlineOffset: 0 },
  text: { flex: 1, marginVertical: spacing.sm },
});
