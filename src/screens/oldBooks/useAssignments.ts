import {useMemo, useState} from 'react';
import {
  proposalFor,
  type Assignment,
  type Assignments,
  type OldAccount,
} from '@/domain/oldBooks/matching';
import {useGetBooks} from '@/store/hooks';

export interface Settling {
  unmatched: OldAccount[];
  matched: OldAccount[];
  /** For every account of the file. */
  assignments: Assignments;
  choose(account: OldAccount, assignment: Assignment): void;
  addsSubAccounts: boolean;
  setAddsSubAccounts(adds: boolean): void;
}

const NONE: readonly OldAccount[] = [];

/** What is to become of a file's accounts: the user's assignments over the app's proposals. */
export function useAssignments(accounts = NONE): Settling {
  const getBooks = useGetBooks();
  // By the file's own objects, so an assignment does not carry over to another file.
  const [chosen, setChosen] = useState(new Map<OldAccount, Assignment>());
  const [addsSubAccounts, setAddsSubAccounts] = useState(true);
  const proposals = useMemo(
    () => new Map(accounts.map(each => [each, proposalFor(getBooks(), each)])),
    [accounts, getBooks],
  );
  const isMatched = (each: OldAccount) => proposals.get(each)?.to === 'account';
  return {
    unmatched: accounts.filter(each => !isMatched(each)),
    matched: accounts.filter(isMatched),
    assignments: new Map(
      [...proposals].map(([each, proposal]) => [
        each.id,
        chosen.get(each) ?? proposal,
      ]),
    ),
    choose: (account, assignment) =>
      setChosen(new Map(chosen).set(account, assignment)),
    addsSubAccounts,
    setAddsSubAccounts,
  };
}
