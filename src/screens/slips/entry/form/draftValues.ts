import {
  createFormControl,
  set,
  type FieldError,
  type FieldErrors,
  type FieldPath,
} from 'react-hook-form';
import {BAND} from '@/domain/entry/cells';
import type {Draft} from '@/domain/slips/draft';
import type {CellProblem} from './shownProblems';

/** The slip's values and errors. react-hook-form alone holds them; these read and write them there. */
export interface DraftValues {
  draft(): Draft;
  /** Sets the fields and lines that differ. */
  setDraft(draft: Draft): void;
  /** From the top of the slip down. */
  problems(): CellProblem[];
  /** Sets the errors. Returns them as the same list for as long as they stay the same. */
  showProblems(problems: readonly CellProblem[]): readonly CellProblem[];
  /** Whether Save has been tried. */
  isSubmitted(): boolean;
  /** Resolves to the draft when it passes the domain's rules. */
  submit(): Promise<Draft | undefined>;
}

type CellError = FieldError & {problem: CellProblem};

const pathOf = ({line, field}: CellProblem) =>
  (line === BAND ? field : `lines.${line}.${field}`) as FieldPath<Draft>;

const errorOf = (problem: CellProblem): CellError => ({
  type: problem.code,
  problem,
});

function errorsOf(problems: readonly CellProblem[]): FieldErrors<Draft> {
  const errors = {};
  problems.forEach(problem => set(errors, pathOf(problem), errorOf(problem)));
  return errors;
}

const problemsIn = (errors: object): CellProblem[] =>
  'problem' in errors
    ? [(errors as CellError).problem]
    : Object.values(errors).flatMap(problemsIn);

const areSame = (
  a: readonly CellProblem[],
  b: readonly CellProblem[],
): boolean => JSON.stringify(a) === JSON.stringify(b);

export function draftValues(
  first: Draft,
  check: (draft: Draft) => CellProblem[],
): DraftValues {
  // A line is replaced whole and its list in place, so a copy of the list tells views which lines changed.
  const snapshot = (values: Draft): Draft => ({
    ...values,
    lines: values.lines.slice(),
  });
  const form = createFormControl<Draft>({
    defaultValues: first,
    shouldFocusError: false,
    resolver: values => {
      const found = check(snapshot(values));
      return found.length
        ? {values: {}, errors: errorsOf(found)}
        : {values, errors: {}};
    },
  });
  const problems = () => problemsIn(form.getErrors());
  let lastRead = problems();
  let submitted = false;
  form.subscribe({
    formState: {isSubmitted: true},
    callback: state => {
      submitted ||= !!state.isSubmitted;
    },
  });
  return {
    draft: () => snapshot(form.getValues()),
    setDraft(draft) {
      const before = form.getValues();
      for (const name of Object.keys({...before, ...draft})) {
        const field = name as keyof Draft;
        if (field !== 'lines' && draft[field] !== before[field]) {
          form.setValue(field, draft[field]);
        }
      }
      draft.lines.forEach((line, at) => {
        if (line !== before.lines[at]) {
          form.setValue(`lines.${at}`, line);
        }
      });
    },
    problems,
    showProblems(wanted) {
      if (!areSame(wanted, problems())) {
        form.clearErrors();
        wanted.forEach(each => form.setError(pathOf(each), errorOf(each)));
      }
      if (!areSame(wanted, lastRead)) {
        lastRead = problems();
      }
      return lastRead;
    },
    isSubmitted: () => submitted,
    async submit() {
      let valid: Draft | undefined;
      await form.handleSubmit(values => {
        valid = values;
      })();
      return valid;
    },
  };
}
