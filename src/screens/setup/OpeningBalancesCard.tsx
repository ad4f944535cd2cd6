import {useRef, useState, type ReactElement} from 'react';
import {useController, useFieldArray, type Control} from 'react-hook-form';
import {Button, IconButton} from '@/components/Button';
import {FormField} from '@/components/FormField';
import {Card, Row} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {nameProblem} from '@/domain/chart/editing';
import {TypedReadings} from '@/domain/search/typedReadings';
import {tidy} from '@/domain/text';
import {parseBalance} from '@/domain/typing/amount';
import {useWords} from '@/i18n/useWords';
import type {SetupForm} from './setupForm';

const BALANCE = {
  grow: true,
  placeholder: '0',
  numeric: true,
  check: (text: string) => parseBalance(text).problem,
} as const;

/** The kana typed for the name become its reading, which shows below it. */
function BankName({
  control,
  index,
}: {
  control: Control<SetupForm>;
  index: number;
}): ReactElement {
  const {t} = useWords();
  const {field: reading} = useController({
    control,
    name: `banks.${index}.reading`,
  });
  const [readings] = useState(() => new TypedReadings());
  const lastName = useRef('');
  const follow = (name: string) => {
    readings.follow(lastName.current, name);
    lastName.current = name;
    reading.onChange(readings.of(name));
  };
  // The first bank has the chart's own name to fall back on, and an empty row is ignored.
  const check = (name: string, form: SetupForm) =>
    tidy(name) || (index > 0 && parseBalance(form.banks[index].balance).value)
      ? nameProblem(name)
      : undefined;
  return (
    <FormField
      grow
      control={control}
      name={`banks.${index}.name`}
      label={t('setup.bankName', {number: index + 1})}
      placeholder={t('setup.bankExample')}
      hint={reading.value && t('chart.readAs', {reading: reading.value})}
      check={check}
      onChangeText={follow}
    />
  );
}

export function OpeningBalancesCard({
  control,
}: {
  control: Control<SetupForm>;
}): ReactElement {
  const {t} = useWords();
  const {fields, append, remove} = useFieldArray({control, name: 'banks'});
  return (
    <Card>
      <Heading>{t('setup.openingBalances')}</Heading>
      <Text tone="muted">{t('setup.openingHint')}</Text>
      <Row align="flex-start" gap={12}>
        <FormField
          control={control}
          name="cash"
          label={t('setup.cash')}
          {...BALANCE}
        />
        <FormField
          control={control}
          name="pettyCash"
          label={t('setup.pettyCash')}
          {...BALANCE}
        />
      </Row>
      {fields.map((bank, index) => (
        <Row key={bank.id} align="flex-start" gap={12}>
          <BankName control={control} index={index} />
          <FormField
            control={control}
            name={`banks.${index}.balance`}
            label={t('setup.balance')}
            aria-label={t('setup.bankBalance', {number: index + 1})}
            after={
              index > 0 && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('setup.removeBank', {number: index + 1})}
                  onPress={() => remove(index)}
                />
              )
            }
            {...BALANCE}
          />
        </Row>
      ))}
      <Row>
        <Button
          kind="clear"
          icon="plus"
          title={t('setup.addBank')}
          onPress={() => append({name: '', balance: ''})}
        />
      </Row>
    </Card>
  );
}
