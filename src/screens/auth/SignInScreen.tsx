import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {FormField} from '@/components/FormField';
import {Card, Column} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import {useAttempt} from '@/components/useAttempt';
import {parseAddress} from '@/domain/api/address';
import {emailProblem} from '@/domain/api/auth';
import {inviteCodeProblem} from '@/domain/sending/link';
import {useWords} from '@/i18n/useWords';
import {linkToFirm} from '@/store/firmLink';
import {syncWithFirm} from '@/store/firmSync';
import {useAppDispatch, useAppSelector, useServices} from '@/store/hooks';
import {selectIsStaff} from '@/store/role';
import {register, signIn} from '@/store/session';
import {PasswordField} from './PasswordField';

const addressOf = (typed: string) => parseAddress(typed, {debug: __DEV__});

export function SignInScreen({
  route: {params},
}: StaticScreenProps<
  {registering?: boolean; expired?: boolean} | undefined
>): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {suggestedServer = ''} = useServices();
  const session = useAppSelector(state => state.session);
  const canRegister = useAppSelector(
    state => !!state.books && !selectIsStaff(state),
  );
  const [registering, setRegistering] = useState(!!params?.registering);
  const {run, busy, error} = useAttempt();
  const {control, handleSubmit, clearErrors} = useForm({
    defaultValues: {
      address: session.address || suggestedServer,
      inviteCode: '',
      email: session.email,
      password: '',
    },
  });
  useHeader(t('auth.title'));

  const submit = handleSubmit(({address, inviteCode, ...login}) =>
    run(async () => {
      const server = addressOf(address).value as string;
      if (registering) {
        await dispatch(register(server, {...login, inviteCode}));
        await dispatch(linkToFirm(inviteCode));
      } else {
        await dispatch(signIn(server, login));
      }
      void dispatch(syncWithFirm());
      // A change of role replaces the whole stack, this screen included.
      const isStaff = dispatch((_, getState) => selectIsStaff(getState()));
      const wasStaff = session.profile?.role === 'firmStaff';
      if (isStaff === wasStaff && navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      scroll
      footer={
        <Column grow>
          {error && <Banner tone="danger" text={error} />}
          <Button
            title={t(registering ? 'auth.register' : 'auth.signIn')}
            busy={busy}
            onPress={submit}
          />
        </Column>
      }>
      {params?.expired && <Banner tone="warning" text={t('auth.expired')} />}
      <Card>
        {canRegister && (
          <OptionChips
            hideLabel
            label={t('auth.title')}
            options={[
              {value: false, label: t('auth.haveLogin')},
              {value: true, label: t('auth.newLogin')},
            ]}
            value={registering}
            onChange={chosen => {
              clearErrors();
              setRegistering(chosen);
            }}
          />
        )}
        <FormField
          control={control}
          name="address"
          label={t('auth.address')}
          hint={t('auth.addressHint')}
          inputMode="url"
          autoCorrect={false}
          check={typed => addressOf(typed).problem}
        />
        {registering && (
          <FormField
            control={control}
            name="inviteCode"
            label={t('auth.inviteCode')}
            autoCapitalize="characters"
            autoCorrect={false}
            check={inviteCodeProblem}
          />
        )}
        <FormField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="email"
          autoCorrect={false}
          check={emailProblem}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          isNew={registering}
          onSubmit={submit}
        />
      </Card>
    </Screen>
  );
}
