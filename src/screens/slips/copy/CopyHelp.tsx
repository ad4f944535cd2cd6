import {useState, type ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {Chip, Chips} from '@/components/Chip';
import {Row} from '@/components/layout';
import {formatMonth, formatShortDay} from '@/domain/calendar';
import {
  dayOffers,
  referenceOffer,
  withoutAmounts,
  wordsMovedBy,
  wordsOffer,
} from '@/domain/copying/help';
import {filledLines, withDate, type Draft} from '@/domain/slips/draft';
import {reverses} from '@/domain/slips/reversal';
import type {Slip, SlipRef} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {SourceChip} from './SourceChip';
import {usePastSlip} from './usePastSlip';

interface Props {
  /** The form as it stands, with `copiedFrom`. Its lines may include empty ones. */
  draft: Draft;
  /** The change is given the form with what was still being typed, and its result is returned. */
  onChange(change: (draft: Draft) => Draft): Draft;
  /** An account is half typed. */
  typing: boolean;
}

const linesFingerprint = (draft: Draft): string =>
  JSON.stringify([
    draft.date,
    draft.receiptIds,
    filledLines(draft).map(line => Object.entries(line).sort()),
  ]);

function Offers({
  draft,
  source,
  typing,
  onChange,
}: Props & {source: Slip}): ReactElement {
  const {t, language} = useWords();
  const [last, setLast] = useState<{
    before: Draft;
    after: string;
    movedBy: number;
  }>();
  const [movedBy, setMovedBy] = useState(() => wordsMovedBy(draft, source));
  const apply = (
    change: (now: Draft) => Draft | null | undefined,
    months = movedBy,
  ) => {
    let before = draft;
    const after = onChange(now => {
      before = now;
      return change(now) ?? now;
    });
    setLast({before, after: linesFingerprint(after), movedBy});
    setMovedBy(months);
  };
  // A due slip's words and day are its period's, whatever date it is given.
  const words = !draft.settles && wordsOffer(draft, source, movedBy);
  const reference = referenceOffer(draft, source);
  return (
    <>
      {words && (
        <Chip
          urgent
          icon="calendar-arrow-right"
          label={t('copy.help.moveWords', {from: words.from, to: words.to})}
          onPress={() =>
            apply(now => wordsOffer(now, source, movedBy)?.draft, words.months)
          }
        />
      )}
      {reference && (
        <Chip
          urgent
          icon="pound"
          label={t('copy.help.removeReference', {reference: reference.first})}
          onPress={() => apply(now => referenceOffer(now, source)?.draft)}
        />
      )}
      {(draft.settles ? [] : dayOffers(draft, source)).map(day => (
        <Chip
          key={day}
          icon="calendar-today"
          label={t('copy.help.useDay', {day: formatShortDay(day, language)})}
          onPress={() => apply(now => withDate(now, day))}
        />
      ))}
      {withoutAmounts(draft) && (
        <Chip
          icon="eraser"
          label={t('copy.help.clearAmounts')}
          onPress={() => apply(withoutAmounts)}
        />
      )}
      {/* Only until something else changes, which it would take back too. */}
      {!typing && last?.after === linesFingerprint(draft) && (
        <Chip
          icon="undo"
          label={t('common.undo')}
          onPress={() => {
            setLast(undefined);
            setMovedBy(last.movedBy);
            onChange(() => last.before);
          }}
        />
      )}
    </>
  );
}

function Help({from, ...props}: Props & {from: SlipRef}): ReactElement {
  const {t, language} = useWords();
  const {settles} = props.draft;
  const {source, ready, problem, retry} = usePastSlip(from);
  const reversal = !!source && reverses(props.draft, source);
  return (
    <Chips scroll>
      {settles && (
        <Row>
          <Badge
            tone="accent"
            label={t('recurring.forPeriod', {
              month: formatMonth(settles.month, language),
            })}
          />
        </Row>
      )}
      {source && !reversal && (
        <Offers key={props.draft.id} source={source} {...props} />
      )}
      {source ? (
        <SourceChip source={source} reversal={reversal} />
      ) : (
        <Chip
          icon="link-variant-off"
          label={t(
            problem
              ? 'common.retry'
              : ready
                ? 'copy.help.gone'
                : 'common.loading',
          )}
          disabled={!problem}
          onPress={retry}
        />
      )}
    </Chips>
  );
}

/** One scrolling line of chips above a copy: the one-tap changes, and its source. */
export const CopyHelp = (props: Props): ReactElement | null =>
  props.draft.copiedFrom ? (
    <Help from={props.draft.copiedFrom} {...props} />
  ) : null;
