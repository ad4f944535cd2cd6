import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/Field';
import {useWords} from '@/i18n/useWords';
import type {CellProblem} from '../form/shownProblems';
import {usePaperStyles} from './paperStyles';

/** Directly under the cells that they are about, which are framed as well. */
export function Problems({
  problems,
}: {
  problems: readonly CellProblem[];
}): ReactElement | null {
  const {explain} = useWords();
  const styles = usePaperStyles();
  return problems.length ? (
    <View style={styles.problems}>
      {problems.map(problem => (
        <ErrorText key={problem.field}>{explain(problem)}</ErrorText>
      ))}
    </View>
  ) : null;
}
