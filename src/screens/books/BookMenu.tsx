import {useState, type ReactElement} from 'react';
import {Chip} from '@/components/Chip';
import {Menu} from '@/components/Dialog';
import {accountName, type Account} from '@/domain/chart/account';
import {isLedgerRole, ledgerAccounts} from '@/domain/reports/ledger';
import {BOOK_KINDS, type BookKind} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';

interface Props {
  kind: BookKind;
  /** The one that is shown, where the book has several. */
  account: Account | undefined;
  onChange(kind: BookKind, accountId?: string): void;
}

/** The books and their accounts behind one chip, for a window with no room for tabs. */
export function BookMenu({kind, account, onChange}: Props): ReactElement {
  const {t, language} = useWords();
  const chart = useChart();
  const [open, setOpen] = useState(false);
  const items = BOOK_KINDS.flatMap(book => {
    const title = t(`books.title.${book}`);
    const accounts = isLedgerRole(book) ? ledgerAccounts(chart, book) : [];
    return (accounts.length > 1 ? accounts : [undefined]).map(each => ({
      icon: 'book-open-variant' as const,
      label: each ? `${title} (${accountName(each, language)})` : title,
      onPress: () => onChange(book, each?.id),
    }));
  });
  return (
    <>
      <Chip
        icon="menu-down"
        label={
          account ? accountName(account, language) : t(`books.title.${kind}`)
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Menu
          title={t('common.tabs.books')}
          items={items}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
