import {memo, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {SearchBox} from '@/components/Field';
import {Fill, Row} from '@/components/layout';
import type {Draft} from '@/domain/slips/draft';
import {useWords} from '@/i18n/useWords';
import {CopyPastDialog} from '../copy/CopyPastDialog';
import {FavouritesButton} from '../copy/Favourites';
import {NewSlipDialog} from '../NewSlipDialog';
import {useOverviewRoom} from './useOverviewRoom';
import {useFormAhead} from './useFormAhead';

interface Props {
  /** A new one empties the search box. */
  searchKey: number;
  onQuery(query: string): void;
  onStart(draft: Draft): void;
  /** Given while slips are being selected, when Cancel takes New's place. */
  onCancel?(): void;
}

export const Toolbar = memo(function Tools({
  searchKey,
  onQuery,
  onStart,
  onCancel,
}: Props): ReactElement {
  const {t} = useWords();
  const [dialog, setDialog] = useState<'new' | 'copy' | null>(null);
  const room = useOverviewRoom();
  const close = () => setDialog(null);
  const startChosen = useFormAhead(dialog === 'new');
  return (
    <Row pad={12}>
      <Fill>
        <SearchBox
          key={searchKey}
          label={t('copy.search.label')}
          onChangeText={onQuery}
        />
      </Fill>
      {room !== 'ample' && <FavouritesButton onStart={onStart} />}
      {onCancel ? (
        <Button kind="outline" title={t('common.cancel')} onPress={onCancel} />
      ) : (
        <Button
          icon="plus"
          title={t('list.new')}
          onPress={() => setDialog('new')}
        />
      )}
      {dialog === 'new' && (
        <NewSlipDialog
          onChoose={startChosen}
          onCopyPast={() => setDialog('copy')}
          onClose={close}
        />
      )}
      {dialog === 'copy' && <CopyPastDialog onCopy={onStart} onClose={close} />}
    </Row>
  );
});
