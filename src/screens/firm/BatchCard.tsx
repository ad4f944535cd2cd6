import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card, Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import {slipAtFault} from '@/domain/api/batchRules';
import type {Problem} from '@/domain/problem';
import type {Batch} from '@/domain/sending/batch';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {cancelBatch, sendPaused} from '@/store/sending/queue';
import {BatchTitle} from './BatchTitle';
import {BATCH_TONES, dayText, markText} from './batchWords';
import {TransferBar} from './TransferBar';

function Failure({problem}: {problem: Problem}): ReactElement {
  const words = useWords();
  const {t, explain} = words;
  const navigation = useNavigation();
  const slip = slipAtFault(problem);
  return (
    <>
      <Banner tone="danger" text={explain(problem)} />
      <Row wrap justify="space-between">
        <Text size="small" tone="muted">
          {t('firm.stillUnsent')}
        </Text>
        {slip && (
          <Button
            kind="outline"
            title={t('firm.openSlip', {slip: markText(words, slip)})}
            onPress={() => navigation.navigate('Entry', {open: slip})}
          />
        )}
      </Row>
    </>
  );
}

export function BatchCard({batch}: {batch: Batch}): ReactElement {
  const words = useWords();
  const {t} = words;
  const dispatch = useAppDispatch();
  const {run, busy, error} = useAttempt();
  const {paused} = batch;
  const queued = batch.status === 'queued';
  const uploading = useAppSelector(
    state => queued && state.firm.transfer?.batchId === batch.id,
  );
  return (
    <Card testID="batch">
      <Row align="flex-start">
        <BatchTitle batch={batch} />
        <Column gap={2}>
          <Row justify="flex-end">
            <Badge
              label={
                paused
                  ? t(`firm.paused.${paused}`)
                  : t(`firm.batch.${uploading ? 'uploading' : batch.status}`)
              }
              tone={paused === 'lost' ? 'danger' : BATCH_TONES[batch.status]}
            />
          </Row>
          <Text size="small" tone="muted" align="right">
            {dayText(words, batch.at)}
          </Text>
        </Column>
      </Row>
      {uploading && <TransferBar />}
      {paused && <Text>{t(`firm.whyPaused.${paused}`)}</Text>}
      {batch.note && (
        <Banner
          tone="warning"
          icon="message-text-outline"
          text={t('firm.note', {note: batch.note})}
        />
      )}
      {batch.problem &&
        (batch.status === 'failed' ? (
          <Failure problem={batch.problem} />
        ) : (
          <Banner tone="danger" text={words.explain(batch.problem)} />
        ))}
      {error && <Banner tone="danger" text={error} />}
      {queued && (
        <Row wrap justify="flex-end">
          <Button
            kind="outline"
            title={t('firm.cancelBatch')}
            busy={busy}
            onPress={() => run(() => dispatch(cancelBatch(batch.id)))}
          />
          {paused && (
            <Button
              icon="send"
              title={t(paused === 'lost' ? 'firm.sendAgain' : 'firm.sendNow')}
              disabled={busy}
              onPress={() => run(() => dispatch(sendPaused([batch])))}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
