import type { Education, Employment } from '@deskhand/core';
import { joinDetails } from '../format';
import { useFieldText } from './useFieldText';
import { namesOf } from '../format/history';

type Entry = string | Employment | Education;

/** A detail in words, with a line for each job or course. */
export function useDetailText(): (
  field: string,
  value: string | Entry[],
) => string {
  const text = useFieldText();
  return (field, value) => {
    const lines = [value]
      .flat()
      .flatMap(entry =>
        typeof entry === 'string' ? [] : joinDetails(...namesOf(entry)),
      );
    return lines.join('\n') || text.value(field, value);
  };
}
