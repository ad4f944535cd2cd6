import type {ComponentProps, ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type {Problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {Field} from './Field';

interface Props<Form extends FieldValues> extends ComponentProps<typeof Field> {
  control: Control<Form>;
  name: Path<Form>;
  /** The domain's rule for this text. */
  check?(text: string, form: Form): Problem | undefined;
}

/** A `Field` in a react-hook-form form, which focuses it when it is the first that is wrong. */
export function FormField<Form extends FieldValues>({
  control,
  name,
  check,
  onChangeText,
  ...rest
}: Props<Form>): ReactElement {
  const {explain} = useWords();
  const validate = (text: string, form: Form) => {
    const problem = check?.(text, form);
    return problem ? explain(problem) : true;
  };
  const {field, fieldState} = useController({control, name, rules: {validate}});
  return (
    <Field
      ref={field.ref}
      defaultValue={field.value}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
