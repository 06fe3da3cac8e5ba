import type { ReactElement, ReactNode } from 'react';
import { sizes, typography } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { FieldBox, type FieldTone } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextEntry, type TextEntryProps } from './TextEntry';
import { useFocusState } from './useFocusState';

export type FieldProps = FieldFrameProps &
  TextEntryProps & {
    icon?: IconName;
    tone?: FieldTone;
    /** A control inside the box, after the text. */
    action?: ReactNode;
    /** A multiline field grows from `minLines`, and scrolls past `maxLines`. */
    minLines?: number;
    maxLines?: number;
  };

export const getInputHeight = (lineCount: number): number =>
  sizes.control + (lineCount - 1) * typography.entry.lineHeight;

export const Field = ({
  label,
  hideLabel,
  labelSide,
  error,
  hint,
  icon,
  tone,
  action,
  minLines = 4,
  maxLines = 12,
  style,
  ...input
}: FieldProps): ReactElement => {
  const [focused, focusHandlers] = useFocusState(input);
  const heights = input.multiline && {
    minHeight: getInputHeight(minLines),
    maxHeight: getInputHeight(maxLines),
  };

  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      labelSide={labelSide}
      error={error}
      hint={hint}
    >
      <FieldBox
        focused={focused}
        invalid={!!error}
        disabled={input.readOnly}
        tone={tone}
      >
        {icon && <Icon name={icon} />}
        <TextEntry
          aria-label={label}
          aria-invalid={!!error}
          style={[heights, style]}
          {...input}
          {...focusHandlers}
        />
        {action}
      </FieldBox>
    </FieldFrame>
  );
};
