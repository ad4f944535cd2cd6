import {useMemo, useState} from 'react';
import {
  likelyKind,
  matchOf,
  type Choice,
  type Choices,
  type OldAccount,
} from '@/domain/oldBooks/matching';
import {useGetBooks} from '@/store/hooks';

export interface Settling {
  unmatched: OldAccount[];
  matched: OldAccount[];
  /** For every account of the file. */
  choices: Choices;
  choose(account: OldAccount, choice: Choice): void;
  addsSubAccounts: boolean;
  setAddsSubAccounts(adds: boolean): void;
}

const NONE: readonly OldAccount[] = [];

/** What is to become of a file's accounts: the user's choices over the app's proposals. */
export function useChoices(accounts = NONE): Settling {
  const getBooks = useGetBooks();
  // By the file's own objects, so a choice does not carry over to another file.
  const [chosen, setChosen] = useState(new Map<OldAccount, Choice>());
  const [addsSubAccounts, setAddsSubAccounts] = useState(true);
  const matches = useMemo(() => {
    const books = getBooks();
    return new Map(
      accounts.map(each => [
        each,
        matchOf(books, books.oldBooks.matches, each),
      ]),
    );
  }, [accounts, getBooks]);
  const proposalFor = (account: OldAccount): Choice => {
    const match = matches.get(account);
    return match
      ? {to: 'account', accountId: match.id}
      : {to: 'new', kind: likelyKind(account)};
  };
  return {
    unmatched: accounts.filter(account => !matches.get(account)),
    matched: accounts.filter(account => matches.get(account)),
    choices: new Map(
      accounts.map(each => [each.id, chosen.get(each) ?? proposalFor(each)]),
    ),
    choose: (account, choice) =>
      setChosen(new Map(chosen).set(account, choice)),
    addsSubAccounts,
    setAddsSubAccounts,
  };
}
