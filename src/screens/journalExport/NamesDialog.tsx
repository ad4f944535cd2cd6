import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {Dialog} from '@/components/Dialog';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import type {ExportPlan} from '@/domain/journalExport/plan';
import {nameKey} from '@/domain/chart/editing';
import {nameables, type Nameable} from '@/domain/journalExport/nameables';
import {useWords} from '@/i18n/useWords';
import {SearchList} from '../settings/SearchList';
import {useGetFirmApi} from '@/store/sessionHooks';

interface Props {
  businessId: string;
  plan: ExportPlan;
  onPlan(plan: ExportPlan): void;
  onClose(): void;
}

function NameDialog({
  businessId,
  onPlan,
  onClose,
  item,
}: Props & {item: Nameable}): ReactElement {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const [name, setName] = useState(item.firmName);
  async function store(): Promise<void> {
    await getApi().setExportName(businessId, {id: item.id, name});
    onPlan(await getApi().exportPlan(businessId));
  }
  return (
    <FormDialog
      title={item.title}
      changed={name !== item.firmName}
      onSave={store}
      onClose={onClose}>
      {({save, error}) => (
        <>
          <Field
            autoFocus
            label={t('journalExport.nameFor')}
            defaultValue={item.firmName}
            onChangeText={setName}
            onSubmitEditing={save}
            error={error}
          />
          <Text size="small" tone="muted">
            {t('journalExport.nameHint')}
          </Text>
        </>
      )}
    </FormDialog>
  );
}

/** What the firm's own software calls each of one client's accounts. */
export function NamesDialog(props: Props): ReactElement {
  const {plan, onClose} = props;
  const {t} = useWords();
  const [opened, setOpened] = useState<Nameable>();
  const all = useMemo(() => nameables(plan), [plan]);
  const find = useCallback(
    (query: string) => {
      const key = nameKey(query);
      return all.filter(item => item.searchKey.includes(key));
    },
    [all],
  );
  const row = useCallback(
    ({item}: {item: Nameable}) => (
      <ListRow
        chevron
        title={item.title}
        detail={
          item.firmName ? `→ ${item.firmName}` : t('journalExport.sameName')
        }
        onPress={() => setOpened(item)}
      />
    ),
    [t],
  );
  return (
    <Dialog large title={t('journalExport.names')} onClose={onClose}>
      <SearchList
        pad={0}
        label={t('journalExport.searchNames')}
        find={find}
        row={row}
      />
      {opened && (
        <NameDialog
          {...props}
          item={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Dialog>
  );
}
