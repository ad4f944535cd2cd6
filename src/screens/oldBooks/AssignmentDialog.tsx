import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {CATEGORIES} from '@/domain/chart/account';
import type {Assignment, NewKind} from '@/domain/oldBooks/matching';
import {useWords} from '@/i18n/useWords';
import {AccountPicker} from '../settings/AccountPicker';

const KINDS: readonly NewKind[] = ['bank', ...CATEGORIES];

export const kindName = (t: TFunction, kind: NewKind): string =>
  t(kind === 'bank' ? 'oldBooks.bank' : `chart.category.${kind}`);

interface Props {
  title: string;
  assignment: Assignment;
  onChoose(assignment: Assignment): void;
  onClose(): void;
}

/** One of the old software's accounts: use one of ours, add it, or leave it out. */
export function AssignmentDialog({
  title,
  assignment,
  onChoose,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  return (
    <Dialog title={title} onClose={onClose}>
      <AccountPicker
        value={assignment.to === 'account' ? assignment.accountId : null}
        onChange={accountId =>
          accountId && onChoose({to: 'account', accountId})
        }
      />
      <OptionChips<NewKind | null>
        label={t('oldBooks.addAs')}
        options={KINDS.map(value => ({value, label: kindName(t, value)}))}
        value={assignment.to === 'new' ? assignment.kind : null}
        onChange={kind => kind && onChoose({to: 'new', kind})}
      />
      <Button
        kind="clear"
        icon="minus-circle-outline"
        title={t('oldBooks.toNowhere')}
        onPress={() => onChoose({to: 'nowhere'})}
      />
    </Dialog>
  );
}
