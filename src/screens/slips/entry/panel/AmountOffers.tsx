import {useMemo, type ReactElement} from 'react';
import {Chip, Chips} from '@/components/Chip';
import {Text} from '@/components/Text';
import {correctionItems} from '@/domain/entry/amounts';
import type {PickItem} from '@/domain/entry/pickItems';
import {settledAmount} from '@/domain/entry/keypad';
import {useWords} from '@/i18n/useWords';
import {correctAmount} from '../form/amountActions';
import {useFormPart, useSlipForm} from '../form/context';
import {itemLabel} from './itemWords';

const NONE: PickItem[] = [];

/** The result of the calculation being typed, and the amounts on offer for the active cell. */
export function AmountOffers(): ReactElement {
  const words = useWords();
  const form = useSlipForm();
  const result = useFormPart(({text}) =>
    /^[\d,]*$/.test(text) || settledAmount(text) === text
      ? undefined
      : settledAmount(text),
  );
  const items = useFormPart(({pickItems}) =>
    pickItems.chips.length ? pickItems.chips : NONE,
  );
  const highlighted = useFormPart(state => state.highlighted);
  return (
    <>
      {result && <Text size="title" bold>{`= ${result}`}</Text>}
      {items.map((item, at) => {
        const action = item.kind === 'amount' && item.action;
        return (
          <Chip
            key={at}
            icon={action === 'last' ? 'history' : undefined}
            urgent={action !== 'last' && action !== 'rest'}
            label={itemLabel(words, item)}
            highlighted={at === highlighted}
            onPress={() => form.choose(item)}
          />
        );
      })}
    </>
  );
}

/** Beside a line's refused amount: the ways to put it right. The panel has them while that cell is active. */
export function AmountCorrections({line}: {line: number}): ReactElement | null {
  const words = useWords();
  const form = useSlipForm();
  const draft = useFormPart(state =>
    state.cell?.line === line && state.cell.field === 'amount'
      ? undefined
      : state.draft,
  );
  const items = useMemo(
    () => (draft ? correctionItems(draft, line) : []),
    [draft, line],
  );
  return items.length ? (
    <Chips>
      {items.map(item => (
        <Chip
          urgent
          key={item.action}
          label={itemLabel(words, item)}
          onPress={() => correctAmount(form, line, item)}
        />
      ))}
    </Chips>
  ) : null;
}
