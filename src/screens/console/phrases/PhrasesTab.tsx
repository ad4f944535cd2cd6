import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Row} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {allPages} from '@/domain/api/paging';
import {firmAccounts} from '@/domain/guided/firmAccounts';
import {phrasesOfAccount} from '@/domain/guided/firmPhrases';
import {byId} from '@/domain/memo';
import {compareText} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {useRemote} from '@/store/sessionHooks';
import {AccountChooser} from '../editor/AccountChooser';
import {RemoteList} from '../RemoteList';
import {fullAccountLabel} from '../templates/labels';
import {PhrasesDialog} from './PhrasesDialog';

const PHRASES_SHOWN = 8;

async function load(api: FirmApi) {
  await api.checkVersion();
  const [{phrases}, added] = await Promise.all([
    api.firmPhrases(),
    allPages(api.clientAccounts),
  ]);
  const accounts = firmAccounts(added);
  const codeOf = (id: string | null) =>
    byId(accounts).get(id ?? '')?.code ?? '';
  const accountIds = [...new Set(phrases.map(({accountId}) => accountId))].sort(
    (a, b) => compareText(codeOf(a), codeOf(b)),
  );
  return {phrases, accounts, accountIds};
}

/** The phrases that the firm offers its clients, in a row for each account. */
export function PhrasesTab(): ReactElement {
  const words = useWords();
  const {t} = words;
  const remote = useRemote(load);
  const [choosing, setChoosing] = useState(false);
  const [open, setOpen] = useState<{accountId: string | null}>();
  if (!remote.data) {
    return <Pending {...remote} />;
  }
  const {phrases, accounts, accountIds} = remote.data;
  const titleOf = (accountId: string | null) =>
    accountId
      ? fullAccountLabel(words, byId(accounts).get(accountId))
      : t('console.phrases.anyAccount');
  const renderRow = (accountId: string | null) => {
    const own = phrasesOfAccount(phrases, accountId);
    return (
      <ListRow
        chevron
        title={titleOf(accountId)}
        detail={own
          .slice(0, PHRASES_SHOWN)
          .map(({text}) => text)
          .join(' / ')}
        value={String(own.length)}
        onPress={() => setOpen({accountId})}
      />
    );
  };
  return (
    <>
      <RemoteList
        remote={remote}
        items={accountIds}
        keyOf={String}
        renderRow={renderRow}
        header={
          <Row wrap justify="flex-end">
            <Button
              kind="outline"
              title={t('console.phrases.forAnyAccount')}
              onPress={() => setOpen({accountId: null})}
            />
            <Button
              icon="plus"
              title={t('console.phrases.forAccount')}
              onPress={() => setChoosing(true)}
            />
          </Row>
        }
        empty={
          <EmptyState
            icon="text-box-outline"
            text={t('console.phrases.empty')}
          />
        }
      />
      {choosing && (
        <AccountChooser
          accounts={accounts}
          onChoose={({id}) => setOpen({accountId: id})}
          onClose={() => setChoosing(false)}
        />
      )}
      {open && (
        <PhrasesDialog
          title={titleOf(open.accountId)}
          accountId={open.accountId}
          phrases={phrasesOfAccount(phrases, open.accountId)}
          onClose={() => {
            setOpen(undefined);
            remote.retry();
          }}
        />
      )}
    </>
  );
}
