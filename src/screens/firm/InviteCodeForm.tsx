import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {FormField} from '@/components/FormField';
import {useAttempt} from '@/components/useAttempt';
import {inviteCodeProblem} from '@/domain/sending/link';
import {useWords} from '@/i18n/useWords';
import {linkToFirm} from '@/store/firmLink';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {useOtherLogin} from './useOtherLogin';

export function InviteCodeForm(): ReactElement {
  const {t, explain} = useWords();
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(state => state.firm.linkProblem);
  const otherLogin = useOtherLogin(refusal);
  const {run, busy, error} = useAttempt();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {code: ''},
  });
  const submit = handleSubmit(({code}) =>
    run(() => dispatch(linkToFirm(code))),
  );
  const failure = error ?? (refusal && explain(refusal));
  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('auth.inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        check={inviteCodeProblem}
      />
      {failure && !formState.errors.code && (
        <Banner tone="danger" text={failure} action={otherLogin} />
      )}
      <Button title={t('firm.link')} busy={busy} onPress={submit} />
    </>
  );
}
