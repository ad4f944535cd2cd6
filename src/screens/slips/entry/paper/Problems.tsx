import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ErrorText} from '@/components/Field';
import {Fill, Row} from '@/components/layout';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from '../form/context';
import type {CellProblem} from '../form/shownProblems';
import {addTypedName} from '../form/slipActions';
import {AmountCorrections} from '../panel/AmountOffers';
import {usePaperStyles} from './paperStyles';

/** Directly under the cells that they are about, which are framed as well. */
export function Problems({
  problems,
}: {
  problems: readonly CellProblem[];
}): ReactElement | null {
  const {t, explain} = useWords();
  const styles = usePaperStyles();
  const form = useSlipForm();
  const amount = problems.find(({field}) => field === 'amount');
  return problems.length ? (
    <View style={styles.problems}>
      {problems.map(problem => (
        <Row key={problem.field} gap={4}>
          <Fill>
            <ErrorText>{explain(problem)}</ErrorText>
          </Fill>
          {problem.code === 'entry.notInChart' && (
            <Button
              kind="clear"
              icon="plus"
              title={t('entry.addTypedName')}
              onPress={() => addTypedName(form, problem)}
            />
          )}
        </Row>
      ))}
      {amount && <AmountCorrections line={amount.line} />}
    </View>
  ) : null;
}
