import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {OptionChips} from '@/components/Chip';
import {ErrorText, Field as TextField} from '@/components/Field';
import {Row} from '@/components/layout';
import {accountName} from '@/domain/chart/account';
import {grouped, yen} from '@/domain/money';
import type {Field} from '@/domain/readyMade/kind';
import {KINDS} from '@/domain/readyMade/kinds';
import type {Given} from '@/domain/readyMade/memory';
import {chosenIn, type Reading} from '@/domain/readyMade/reading';
import {parseAmount} from '@/domain/typing/amount';
import type {en} from '@/i18n/readyMade';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {useLayout} from '@/theme/styles';
import {NameOffers} from './NameOffers';

type Picked = Extract<Field, {type: 'account' | 'option'}>;
const isPicked = (field: Field): field is Picked =>
  field.type === 'account' || field.type === 'option';

interface Props {
  /** Another set of figures needs another `key`: the inputs hold their own text. */
  given: Given;
  reading: Reading;
  /** Empty fields are pointed out only once the slip has been asked for. */
  tried: boolean;
  autoFocus: boolean;
  onChange(id: string, value: string): void;
  /** Enter in the last field. */
  onDone(): void;
}

/** The fields of one kind of ready-made slip. */
export function FiguresForm({
  given: {kind, values},
  reading,
  tried,
  autoFocus,
  onChange,
  onDone,
}: Props): ReactElement {
  const {t, language, explain} = useWords();
  const chart = useChart();
  const inputs = useRef(new Map<string, TextInput | null>());
  const phone = useLayout() === 'phone';
  const [rewrites, setRewrites] = useState<Record<string, number>>({});
  const rewrite = (id: string, text: string) => {
    onChange(id, text);
    setRewrites(now => ({...now, [id]: (now[id] ?? 0) + 1}));
  };
  /** Shows 32万 as 320,000, to be checked against the paper. */
  const groupAmount = ({id, type}: Field) => {
    const amount = type === 'amount' && parseAmount(values[id] ?? '').value;
    if (amount && grouped(amount) !== values[id]) {
      rewrite(id, grouped(amount));
    }
  };
  const {fields} = KINDS[kind];
  const typed: Field[] = fields.filter(field => !isPicked(field));
  const goOn = (field: Field) => {
    const next = typed[typed.indexOf(field) + 1];
    return next ? inputs.current.get(next.id)?.focus() : onDone();
  };
  const optionsOf = (field: Picked) =>
    field.type === 'option'
      ? field.options.map(option => ({
          value: option,
          label: t(`readyMade.option.${option as keyof typeof en.option}`),
        }))
      : field.among(chart).map(account => ({
          value: account.id,
          label: accountName(account, language),
        }));
  return (
    <Row wrap gap={12} align="flex-start">
      {fields.map(field => {
        const {id} = field;
        const label =
          field.type === 'count'
            ? yen(field.worth)
            : t(`readyMade.field.${id as keyof typeof en.field}`);
        const wrong = (tried || values[id]) && reading.problems[id];
        const error = wrong ? explain(wrong) : undefined;
        if (isPicked(field)) {
          return (
            <View key={id} style={styles.name}>
              <OptionChips
                label={label}
                options={optionsOf(field)}
                value={chosenIn(chart, field, values[id])}
                onChange={value => onChange(id, value)}
              />
              {error ? <ErrorText>{error}</ErrorText> : null}
            </View>
          );
        }
        const isName = field.type === 'name';
        return (
          <View
            key={id}
            style={
              phone && field.type === 'amount'
                ? styles.name
                : styles[field.type]
            }>
            <TextField
              key={rewrites[id]}
              ref={input => {
                inputs.current.set(id, input);
              }}
              label={label}
              defaultValue={values[id]}
              error={error}
              numeric={!isName}
              autoFocus={autoFocus && !rewrites[id] && field === typed[0]}
              selectTextOnFocus={!isName}
              returnKeyType="next"
              blurOnSubmit={false}
              style={!isName && styles.number}
              onChangeText={text => onChange(id, text)}
              onBlur={() => groupAmount(field)}
              onSubmitEditing={() => goOn(field)}
            />
            {field.type === 'name' && field.offers ? (
              <NameOffers
                code={field.offers}
                typed={values[id] ?? ''}
                onPick={name => {
                  rewrite(id, name);
                  goOn(field);
                }}
              />
            ) : null}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: {width: '100%'},
  amount: {flexGrow: 1, flexBasis: '30%', maxWidth: 224},
  percent: {flexBasis: 220},
  count: {flexGrow: 1, flexBasis: 120},
  number: {textAlign: 'right'},
});
