import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {useReported} from '@/components/useAttempt';
import {formatDay} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector, useBooksPart} from '@/store/hooks';
import {dismissRecovery} from '@/store/sending/queue';
import {markText} from './batchWords';

function Section({
  title,
  why,
  lines,
}: {
  title: string;
  why: string;
  lines: string[];
}): ReactElement | null {
  return lines.length ? (
    <Column gap={4}>
      <Heading size="body">{title}</Heading>
      <Text size="small" tone="muted">
        {why}
      </Text>
      <Text>{lines.join('\n')}</Text>
    </Column>
  ) : null;
}

/** Tells what catching up with the firm did to the books, until the user has read it. */
export function RecoveryBanner(): ReactElement | null {
  const words = useWords();
  const {t, language} = words;
  const dispatch = useAppDispatch();
  const reported = useReported();
  const recovery = useBooksPart('recovery');
  const catchingUp = useAppSelector(state => state.firm.catchingUp);
  const [open, setOpen] = useState(false);
  if (!recovery || catchingUp) {
    return null;
  }
  const {batches, added, renumbered, setAside} = recovery;
  const dated = (text: string, date: string) =>
    `${formatDay(date, language)}  ${text}`;
  const dismiss = () => {
    setOpen(false);
    void reported(() => dispatch(dismissRecovery()));
  };
  return (
    <Column pad={4}>
      <Banner
        tone="warning"
        text={t('firm.recovery.banner')}
        action={{
          label: t('firm.recovery.details'),
          onPress: () => setOpen(true),
        }}
      />
      {open && (
        <Dialog
          title={t('firm.recovery.title')}
          onClose={() => setOpen(false)}
          footer={
            <Button title={t('firm.recovery.understood')} onPress={dismiss} />
          }>
          <Text>{t('firm.recovery.summary', {batches, added})}</Text>
          <Section
            title={t('firm.recovery.renumbered')}
            why={t('firm.recovery.whyRenumbered')}
            lines={renumbered.map(({type, date, number, oldNumber}) =>
              dated(
                t('firm.recovery.renumberedSlip', {
                  type: t(`slip.title.${type}`),
                  number,
                  oldNumber,
                }),
                date,
              ),
            )}
          />
          <Section
            title={t('firm.recovery.setAside')}
            why={t('firm.recovery.whySetAside')}
            lines={setAside.map(mark =>
              dated(markText(words, mark), mark.date),
            )}
          />
        </Dialog>
      )}
    </Column>
  );
}
