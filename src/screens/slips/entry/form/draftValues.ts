import {createFormControl, type FieldErrors} from 'react-hook-form';
import type {Draft} from '../../../../domain/slips/draft';
import type {SlipProblem} from '../../../../domain/slips/rules';

export interface DraftValues {
  get(): Draft;
  set(next: Draft): void;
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
 * The slip's values in react-hook-form. Each read is a new snapshot in which
 * only the lines that were set are new, so only those are redrawn.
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
  let snapshot = first;
  // The first subscription is what makes the form live, as mounting `useForm` would.
  form.subscribe({formState: {values: true}, callback: () => {}});
  return {
    get: () => snapshot,
    set(next) {
      const {lines, ...rest} = next;
      for (const name of Object.keys({
        ...snapshot,
        ...rest,
      }) as (keyof Draft)[]) {
        if (name !== 'lines' && next[name] !== snapshot[name]) {
          form.setValue(name, next[name]);
        }
      }
      lines.forEach(
        (line, at) =>
          line === snapshot.lines[at] || form.setValue(`lines.${at}`, line),
      );
      snapshot = next;
    },
    submit: () =>
      new Promise((resolve, reject) => {
        form
          .handleSubmit(resolve, () => resolve(undefined))()
          .catch(reject);
      }),
  };
}
