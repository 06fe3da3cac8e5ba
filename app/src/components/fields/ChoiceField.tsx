import type { ReactElement } from 'react';
import { Chip } from '../buttons/Chip';
import { ChipRow } from '../buttons/ChipRow';
import { FieldFrame } from './FieldFrame';

type Props<Value> = {
  label: string;
  choices: readonly Value[];
  labelOf: (choice: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few choices, all on show as chips. */
export function ChoiceField<Value extends string>({
  label,
  choices,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <ChipRow wrap>
        {choices.map(choice => (
          <Chip
            key={choice}
            label={labelOf(choice)}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
