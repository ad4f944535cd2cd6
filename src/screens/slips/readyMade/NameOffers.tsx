import {useMemo, type ReactElement} from 'react';
import {Chip, Chips} from '@/components/Chip';
import {defaultAccountId} from '@/domain/chart/defaultChart';
import {
  subAccountBlocks,
  subAccountsByAccount,
} from '@/domain/entry/subAccountItems';
import {matcher} from '@/domain/search/match';
import {Searcher} from '@/domain/search/searcher';
import {useBooksPart} from '@/store/hooks';

const MOST_SHOWN = 8;

interface Props {
  code: string;
  typed: string;
  onPick(name: string): void;
}

/** The account's sub-accounts that match, so that one customer is not added under two spellings. */
export function NameOffers({code, typed, onPick}: Props): ReactElement {
  const subAccounts = useBooksPart('subAccounts');
  const offered = useMemo(() => {
    const subs = subAccountsByAccount(subAccounts).get(defaultAccountId(code));
    return new Searcher(subs ? subAccountBlocks(subs) : []);
  }, [subAccounts, code]);
  return (
    <Chips scroll>
      {offered.find(matcher(typed), MOST_SHOWN).map(({id, name}) => (
        <Chip key={id} label={name} onPress={() => onPick(name)} />
      ))}
    </Chips>
  );
}
