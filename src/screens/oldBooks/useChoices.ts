import {useMemo, useState} from 'react';
import {
  proposalFor,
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
  const proposals = useMemo(
    () => new Map(accounts.map(each => [each, proposalFor(getBooks(), each)])),
    [accounts, getBooks],
  );
  const isMatched = (each: OldAccount) => proposals.get(each)?.to === 'account';
  return {
    unmatched: accounts.filter(each => !isMatched(each)),
    matched: accounts.filter(isMatched),
    choices: new Map(
      [...proposals].map(([each, proposal]) => [
        each.id,
        chosen.get(each) ?? proposal,
      ]),
    ),
    choose: (account, choice) =>
      setChosen(new Map(chosen).set(account, choice)),
    addsSubAccounts,
    setAddsSubAccounts,
  };
}
