import {useState, type ReactElement} from 'react';
import type {Control, FieldValues, Path} from 'react-hook-form';
import {IconButton} from '@/components/Button';
import {FormField} from '@/components/FormField';
import {passwordProblem} from '@/domain/api/auth';
import {MIN_PASSWORD_LENGTH} from '@/domain/api/limits';
import {problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';

const missing = (typed: string) =>
  typed ? undefined : problem('auth.passwordMissing');

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  name: Path<Form>;
  label: string;
  /** One that the user is choosing, so its rules apply. */
  isNew?: boolean;
  onSubmit(): void;
}

export function PasswordField<Form extends FieldValues>({
  isNew,
  onSubmit,
  ...field
}: Props<Form>): ReactElement {
  const {t} = useWords();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...field}
      secureTextEntry={!shown}
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      check={isNew ? passwordProblem : missing}
      hint={
        isNew
          ? t('auth.newPasswordHint', {limit: MIN_PASSWORD_LENGTH})
          : t('auth.forgotten')
      }
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      after={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
