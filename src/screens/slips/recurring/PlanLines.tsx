import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Field} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {countableNumbers} from '@/domain/recurring/counters';
import type {Series} from '@/domain/recurring/period';
import {exampleOf, type Plan} from '@/domain/recurring/plan';
import type {Draft} from '@/domain/slips/draft';
import {descriptionProblem} from '@/domain/slips/rules';
import {parseAmount} from '@/domain/typing/amount';
import {useWords} from '@/i18n/useWords';
import {CheckRow} from '../copy/CheckRow';

interface Props {
  series: Series;
  plan: Plan;
  /** What the plan proposes before anything is typed over it. */
  next: Draft;
  onChange(part: Partial<Plan>): void;
}

/** The next slip's descriptions and amounts, and which of their numbers count up. */
export function PlanLines({series, plan, next, onChange}: Props): ReactElement {
  const {t, explain} = useWords();
  const {descriptions, amounts, counters} = plan;
  const labelOf = (label: string, at: number) =>
    next.lines.length > 1
      ? t('recurring.plan.line', {label, n: at + 1})
      : label;
  return (
    <Column gap={4}>
      {next.lines.map((line, at) => {
        const description = descriptions[at] ?? line.description;
        const amount = amounts[at] ?? line.amount;
        const [tooLong, unreadable] = [
          descriptionProblem(description),
          parseAmount(amount).problem,
        ];
        return (
          <Row key={at} align="flex-start">
            <Field
              grow
              // Made anew when the month or a counter changes the proposed words.
              key={line.description}
              label={labelOf(t('recurring.plan.description'), at)}
              error={tooLong && explain(tooLong)}
              defaultValue={description}
              onChangeText={text =>
                onChange({descriptions: {...descriptions, [at]: text}})
              }
            />
            <View style={styles.amount}>
              <Field
                numeric
                selectTextOnFocus
                label={labelOf(t('recurring.plan.amount'), at)}
                error={unreadable && explain(unreadable)}
                defaultValue={amount}
                onChangeText={text =>
                  onChange({amounts: {...amounts, [at]: text}})
                }
              />
            </View>
          </Row>
        );
      })}
      {countableNumbers(exampleOf(series).slip).map(({place, text, word}) => (
        <CheckRow
          key={place}
          label={t('recurring.plan.counts', {number: text, word})}
          checked={counters.includes(place)}
          onChange={counts =>
            onChange({
              counters: counts
                ? [...counters, place]
                : counters.filter(other => other !== place),
            })
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({amount: {width: 124}});
