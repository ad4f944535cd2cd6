import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {OptionChips} from '@/components/Chip';
import {Pending} from '@/components/EmptyState';
import {Column, Fill} from '@/components/layout';
import {ReceiptView} from '@/components/viewers/ReceiptView';
import type {SentReceipt} from '@/domain/api/batch';
import {newId} from '@/domain/id';
import {storedFormOf} from '@/domain/receipts/importRules';
import {useWords} from '@/i18n/useWords';
import {TEMP_FOLDER} from '@/services/device/types';
import {downloadTo} from '@/services/firmApi/download';
import {useServices} from '@/store/hooks';
import {useRemote} from '@/store/sessionHooks';

/** A client's file is on the staff's device only for as long as it is shown. */
function RemoteReceipt({receipt}: {receipt: SentReceipt}): ReactElement {
  const {t} = useWords();
  const {files} = useServices().device;
  const {key, mime} = receipt;
  const [leaving] = useState(() => new AbortController());
  const folder = useMemo(() => `${TEMP_FOLDER}/${newId()}`, []);
  const remote = useRemote(
    useCallback(
      async api => {
        const path = `${folder}/receipt.${storedFormOf(mime).extension}`;
        await downloadTo(api, files, key, path, leaving.signal);
        return files.uri(path);
      },
      [files, folder, key, mime, leaving],
    ),
  );
  useEffect(
    () => () => {
      leaving.abort();
      files.remove(folder).catch(() => {});
    },
    [files, folder, leaving],
  );
  return remote.data ? (
    <ReceiptView
      rotatable
      rotation={receipt.rotation}
      uri={remote.data}
      mime={mime}
      label={t('receipts.receipt')}
    />
  ) : (
    <Pending {...remote} />
  );
}

/** A slip's images, one at a time. Give it the slip's id as its key. */
export function SentReceipts({
  receipts,
}: {
  receipts: readonly SentReceipt[];
}): ReactElement {
  const {t} = useWords();
  const [shown, setShown] = useState(0);
  return (
    <Fill>
      {receipts.length > 1 && (
        <Column pad={4}>
          <OptionChips
            scroll
            hideLabel
            label={t('inbox.images')}
            options={receipts.map((_receipt, value) => ({
              value,
              label: t('inbox.image', {number: value + 1}),
            }))}
            value={shown}
            onChange={setShown}
          />
        </Column>
      )}
      <RemoteReceipt key={shown} receipt={receipts[shown]} />
    </Fill>
  );
}
