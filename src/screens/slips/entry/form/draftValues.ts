import {createFormControl, type FieldErrors} from 'react-hook-form';
import type {Draft} from '@/domain/slips/draft';
import type {SlipProblem} from '@/domain/slips/rules';

export interface DraftValues {
  /** Sets the fields and lines that differ. */
  change(before: Draft, after: Draft): void;
  /** Resolves to the draft when it passes the domain's rules. */
  submit(): Promise<Draft | undefined>;
}

const errorsOf = (problems: readonly SlipProblem[]): FieldErrors<Draft> =>
  Object.fromEntries(
    problems.map(({line, field, code}) => [
      line === undefined ? field : `lines.${line}.${field}`,
      {type: code},
    ]),
  );

/**
 * The values that react-hook-form validates and submits. It changes them in
 * place, so cells draw from the immutable draft, which tells them what changed.
 */
export function draftValues(
  first: Draft,
  check: (draft: Draft) => SlipProblem[],
): DraftValues {
  const form = createFormControl<Draft>({
    defaultValues: first,
    resolver: values => {
      const problems = check(values);
      return problems.length
        ? {values: {}, errors: errorsOf(problems)}
        : {values, errors: {}};
    },
  });
  // The first subscription is what makes the form live, as mounting `useForm` would.
  form.subscribe({formState: {values: true}, callback: () => {}});
  return {
    change(before, after) {
      const names = Object.keys({...before, ...after}) as (keyof Draft)[];
      names
        .filter(name => name !== 'lines' && after[name] !== before[name])
        .forEach(name => form.setValue(name, after[name]));
      after.lines.forEach(
        (line, at) =>
          line === before.lines[at] || form.setValue(`lines.${at}`, line),
      );
    },
    submit: () =>
      new Promise((resolve, reject) => {
        form
          .handleSubmit(resolve, () => resolve(undefined))()
          .catch(reject);
      }),
  };
}
