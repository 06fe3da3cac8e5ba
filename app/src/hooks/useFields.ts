import {
  problemWith,
  sameValue,
  type FieldErrors,
  type Problem,
} from '@deskhand/core';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type PathValue,
} from 'react-hook-form';
import { problemOf } from '../api/answers';

type Focusable = { focus(): void };
type Bound = { error: string | undefined; ref(input: Focusable | null): void };

export type Fields<Values extends FieldValues> = {
  values: Values;
  /** The fields that differ from what the form opened with. An edit sends only these. */
  changes: Partial<Values>;
  busy: boolean;
  /** A refusal that belongs to no field on show. */
  message: string | undefined;
  set<Name extends FieldPath<Values>>(
    name: Name,
    value: PathValue<Values, Name>,
  ): void;
  focus(name: FieldPath<Values>): void;
  /** Props for a `Field`. Return moves on to `next`. */
  text(
    name: FieldPath<Values>,
    next?: FieldPath<Values>,
  ): Bound & {
    value: string;
    onChangeText(text: string): void;
    onNext?(): void;
  };
  /** Props for any other control. */
  control<Name extends FieldPath<Values>>(
    name: Name,
  ): Bound & {
    value: PathValue<Values, Name>;
    onChange(value: PathValue<Values, Name>): void;
  };
  /** Checks the values, then saves. A problem that `save` returns or throws is shown beside its field. */
  submit(save: (values: Values) => Promise<Problem | void>): Promise<void>;
  isSaving(): boolean;
};

/** A form's values and errors. `initial` is read once, so a teammate's change never replaces typed text. */
export function useFields<Values extends FieldValues>(
  initial: Values,
  check: (values: Values) => FieldErrors,
): Fields<Values> {
  const [opened] = useState(initial);
  const form = useForm<Values>({
    defaultValues: opened as DefaultValues<Values>,
  });
  const [refusal, setRefusal] = useState<Problem>();
  const inputs = useRef(new Map<string, Focusable | null>()).current;
  const saving = useRef(false);

  const values = form.watch();
  const { isSubmitted, isSubmitting } = form.formState;
  // Errors appear on saving, and from then on follow the typing.
  const errors: FieldErrors = {
    ...refusal?.fields,
    ...(isSubmitted && check(values)),
  };
  const belongsTo = (name: string, path: string): boolean =>
    `${path}.`.startsWith(`${name}.`);
  const inputFor = (path: string): string | undefined =>
    [...inputs.keys()].find(name => belongsTo(name, path));

  const bind = (name: string): Bound => ({
    error: Object.entries(errors).find(([path]) => belongsTo(name, path))?.[1],
    ref: input => void inputs.set(name, input),
  });

  const set: Fields<Values>['set'] = (name, value) => {
    setRefusal(undefined);
    form.setValue(name, value);
  };

  async function checkAndSave(
    save: Parameters<Fields<Values>['submit']>[0],
  ): Promise<void> {
    const typed = form.getValues();
    const mistakes = check(typed);
    let problem: Problem | undefined = problemWith(mistakes);
    if (Object.keys(mistakes).length === 0) {
      problem = (await save(typed).catch(problemOf)) ?? undefined;
      setRefusal(problem);
    }
    const wrong = Object.keys(problem?.fields ?? {}).map(inputFor);
    [...inputs].find(([name]) => wrong.includes(name))?.[1]?.focus();
  }

  return {
    values,
    changes: Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) => !sameValue(value, opened[name]),
      ),
    ) as Partial<Values>,
    busy: isSubmitting,
    message:
      refusal && !refusal.fields
        ? refusal.message
        : Object.entries(errors).find(([path]) => !inputFor(path))?.[1],
    set,
    focus: name => inputs.get(name)?.focus(),
    text: (name, next) => ({
      ...bind(name),
      value: get(values, name) ?? '',
      onChangeText: text => set(name, text as PathValue<Values, typeof name>),
      onNext: next && (() => inputs.get(next)?.focus()),
    }),
    control: name => ({
      ...bind(name),
      value: get(values, name),
      onChange: value => set(name, value),
    }),
    async submit(save) {
      if (!saving.current) {
        saving.current = true;
        await form.handleSubmit(() => checkAndSave(save))();
        saving.current = false;
      }
    },
    isSaving: () => saving.current,
  };
}
