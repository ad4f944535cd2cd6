import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {FormField} from '@/components/FormField';
import {Card, Column, Row} from '@/components/layout';
import {MONTH_NUMBERS} from '@/components/MonthStepper';
import {Screen} from '@/components/Screen';
import {Heading, Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import {ENTITY_TYPES, USUAL_FISCAL_START} from '@/domain/business';
import {monthName} from '@/domain/calendar';
import {nameProblem} from '@/domain/chart/editing';
import {startBooks} from '@/domain/setup';
import {LANGUAGE_NAMES} from '@/i18n';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useServices} from '@/store/hooks';
import {setUpBusiness} from '@/store/opening';
import {preferencesChanged} from '@/store/preferencesSlice';
import {useLayout} from '@/theme/styles';
import {RestoreButton} from '../backup/RestoreButton';
import {useRestore} from '../backup/useRestore';
import {OldBooksCard} from '../oldBooks/AfterSetup';
import {OpeningBalancesCard} from './OpeningBalancesCard';
import {answersOf, type SetupForm} from './setupForm';

const EMPTY: SetupForm = {
  name: '',
  entityType: 'corporation',
  fiscalStartMonth: USUAL_FISCAL_START.corporation,
  cash: '',
  pettyCash: '',
  banks: [{name: '', balance: ''}],
};

export function SetupScreen(): ReactElement {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {now} = useServices();
  const phone = useLayout() === 'phone';
  const restore = useRestore();
  const {run, busy, error} = useAttempt();
  const {control, watch, setValue, handleSubmit, getFieldState} = useForm({
    defaultValues: EMPTY,
  });
  const [entityType, fiscalStartMonth] = watch([
    'entityType',
    'fiscalStartMonth',
  ]);
  const start = handleSubmit(form =>
    run(() =>
      dispatch(
        setUpBusiness(
          startBooks(answersOf(form), language, now().toISOString()),
        ),
      ),
    ),
  );
  const otherWays = (
    <>
      <RestoreButton onPress={restore.start} />
      <Button
        kind="clear"
        icon="account-tie"
        title={t('setup.staff')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
  return (
    <Screen
      within="bare"
      scroll
      footer={
        <Column grow>
          {error && <Banner tone="danger" text={error} />}
          <Row>
            {!phone && otherWays}
            <Button grow title={t('setup.start')} busy={busy} onPress={start} />
          </Row>
        </Column>
      }>
      <Row wrap justify="space-between">
        <Heading size="title" tone="accent">
          {t('common.appName')}
        </Heading>
        <OptionChips
          hideLabel
          label={t('setup.language')}
          options={(['ja', 'en'] as const).map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={chosen => dispatch(preferencesChanged({language: chosen}))}
        />
      </Row>
      <Card>
        <Heading>{t('setup.title')}</Heading>
        <Text tone="muted">{t('setup.intro')}</Text>
        <FormField
          control={control}
          name="name"
          label={t('setup.name')}
          check={nameProblem}
        />
        <OptionChips
          label={t('setup.entityType')}
          options={ENTITY_TYPES.map(value => ({
            value,
            label: t(`setup.${value}`),
          }))}
          value={entityType}
          onChange={chosen => {
            setValue('entityType', chosen);
            if (!getFieldState('fiscalStartMonth').isTouched) {
              setValue('fiscalStartMonth', USUAL_FISCAL_START[chosen]);
            }
          }}
        />
        <OptionChips
          even
          label={t('setup.fiscalStart')}
          options={MONTH_NUMBERS.map(value => ({
            value,
            label: monthName(value, language),
          }))}
          value={fiscalStartMonth}
          onChange={month =>
            setValue('fiscalStartMonth', month, {shouldTouch: true})
          }
        />
      </Card>
      <OpeningBalancesCard control={control} />
      <OldBooksCard start={start} />
      {phone && (
        <Row wrap justify="center">
          {otherWays}
        </Row>
      )}
      {restore.dialog}
    </Screen>
  );
}
