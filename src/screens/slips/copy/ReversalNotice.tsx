import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {formatDay, monthOf} from '@/domain/calendar';
import {findReversal, reverses, sourceOf} from '@/domain/slips/reversal';
import {refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';
import {selectBooks} from '@/store/state';
import {nameOf} from '../list/listed';
import {useReversalsLoaded} from './useReversalsLoaded';

/** On a saved slip: the link to its reversal, or to the slip that it reverses. */
export function ReversalNotice({slip}: {slip: Slip}): ReactElement | null {
  const words = useWords();
  const {t, language} = words;
  const navigation = useNavigation();
  useReversalsLoaded(monthOf(slip.date));
  const reversal = useAppSelector(state =>
    findReversal(selectBooks(state).months, slip),
  );
  const reversed = useAppSelector(state => {
    const source =
      slip.type === 'transfer' && sourceOf(selectBooks(state), slip);
    return source && reverses(slip, source) ? source : undefined;
  });
  const other = reversal ?? reversed;
  return other ? (
    <Banner
      tone={reversal ? 'warning' : 'accent'}
      icon="swap-horizontal"
      text={t(reversal ? 'copy.reversedBy' : 'copy.reverses', {
        slip: nameOf(words, other),
        day: formatDay(other.date, language),
      })}
      action={{
        label: t('list.open'),
        onPress: () =>
          navigation.dispatch(StackActions.push('Entry', {open: refOf(other)})),
      }}
    />
  ) : null;
}
