import {useState, type ReactElement} from 'react';
import {OptionChips} from '@/components/Chip';
import {Card, Column, ListCard} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {RowsCard} from '@/components/RowsCard';
import {Text} from '@/components/Text';
import {postingName} from '@/domain/chart/account';
import {grouped} from '@/domain/money';
import type {Assignment, OldAccount} from '@/domain/oldBooks/matching';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {AssignmentDialog, kindName} from './AssignmentDialog';
import {PagedRows} from './PagedRows';
import type {Settling} from './useAssignments';

const ICONS = {
  account: 'check-circle-outline',
  new: 'plus-circle-outline',
  nowhere: 'minus-circle-outline',
} as const;

/** Every account of the file with what will become of it; those without a match come first. */
export function AccountMatches({
  unmatched,
  matched,
  assignments,
  choose,
  addsSubAccounts,
  setAddsSubAccounts,
}: Settling): ReactElement {
  const {t, language} = useWords();
  const chart = useChart();
  const [showsMatched, setShowsMatched] = useState(false);
  const [opened, setOpened] = useState<OldAccount>();
  const choiceOf = ({id}: OldAccount) => assignments.get(id) as Assignment;

  function wordsFor(assignment: Assignment): string {
    if (assignment.to === 'account') {
      const name = postingName(chart, assignment.accountId, null, language);
      return t('oldBooks.toAccount', {name});
    }
    return assignment.to === 'new'
      ? t('oldBooks.toNew', {kind: kindName(t, assignment.kind)})
      : t('oldBooks.toNowhere');
  }
  const row = (account: OldAccount) => (
    <ListRow
      key={account.id}
      chevron
      icon={ICONS[choiceOf(account).to]}
      title={account.id}
      detail={wordsFor(choiceOf(account))}
      value={t('oldBooks.lineCount', {lines: grouped(account.lineCount)})}
      onPress={() => setOpened(account)}
    />
  );
  return (
    <>
      {unmatched.length > 0 && (
        <RowsCard title={t('oldBooks.toSettle', {accounts: unmatched.length})}>
          <Column pad={12}>
            <Text tone="muted">{t('oldBooks.toSettleHint')}</Text>
          </Column>
          <PagedRows items={unmatched} row={row} />
        </RowsCard>
      )}
      {matched.length > 0 && (
        <ListCard>
          <ListRow
            icon={showsMatched ? 'chevron-up' : 'chevron-down'}
            title={t('oldBooks.matched', {accounts: matched.length})}
            value={t(showsMatched ? 'oldBooks.hide' : 'oldBooks.show')}
            onPress={() => setShowsMatched(!showsMatched)}
          />
          {showsMatched && <PagedRows items={matched} row={row} />}
        </ListCard>
      )}
      <Card>
        <OptionChips
          label={t('oldBooks.subAccounts')}
          options={[
            {value: true, label: t('oldBooks.addSubAccounts')},
            {value: false, label: t('oldBooks.skipSubAccounts')},
          ]}
          value={addsSubAccounts}
          onChange={setAddsSubAccounts}
        />
      </Card>
      {opened && (
        <AssignmentDialog
          title={opened.id}
          assignment={choiceOf(opened)}
          onChoose={assignment => {
            setOpened(undefined);
            choose(opened, assignment);
          }}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
