import type {StaticScreenProps} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {Pending} from '@/components/EmptyState';
import {Row} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import type {SlipNotes} from '@/domain/review/slipNotes';
import {ExportBatchButton} from '@/screens/journalExport/BatchExport';
import {useRemote} from '@/store/sessionHooks';
import {BatchSlips} from './BatchSlips';
import {Decision} from './Decision';
import {loadReview} from './loadReview';

export function BatchScreen({
  route: {
    params: {id},
  },
}: StaticScreenProps<{id: string}>): ReactElement {
  const remote = useRemote(useCallback(api => loadReview(api, id), [id]));
  const review = remote.data;
  // They reach the client only with a return.
  const [slipNotes, setSlipNotes] = useState<SlipNotes>([]);
  const waiting = review?.batch.status === 'submitted';
  useHeader(review?.batch.businessName ?? '');
  return (
    <Screen
      footer={
        waiting ? (
          <Decision id={id} slipNotes={slipNotes} onOvertaken={remote.retry} />
        ) : (
          review?.batch.status === 'accepted' && (
            <Row grow justify="flex-end">
              <ExportBatchButton
                batch={review.batch}
                onExported={remote.retry}
              />
            </Row>
          )
        )
      }>
      {review ? (
        <BatchSlips
          review={review}
          slipNotes={waiting ? slipNotes : review.batch.slipNotes}
          onNotes={waiting ? setSlipNotes : undefined}
        />
      ) : (
        <Pending {...remote} />
      )}
    </Screen>
  );
}
