import {useMemo, useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Chip, Chips} from '@/components/Chip';
import {formatShortDay} from '@/domain/calendar';
import {lacksAnswers} from '@/domain/guided/report';
import {yen} from '@/domain/money';
import {totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';
import {selectTemplates} from '@/store/templates';
import {AnswerSlipDialog} from './AnswerSlipDialog';

/** The list of what would be sent marks them all. */
const SLIPS_NAMED = 30;

/** Those of the slips about to be sent that lack required answers, and a walk through their questions. */
export function UnansweredSlips({
  slips,
}: {
  slips: readonly Slip[];
}): ReactElement {
  const {t, language} = useWords();
  const templates = useAppSelector(selectTemplates);
  const lacking = useMemo(
    () => slips.filter(slip => lacksAnswers(slip, templates)),
    [slips, templates],
  );
  const [walk, setWalk] = useState<{slips: Slip[]; at: number}>();
  const start = (first: number) =>
    setWalk({
      slips: [...lacking.slice(first), ...lacking.slice(0, first)],
      at: 0,
    });
  const slip = walk?.slips[walk.at];
  return (
    <>
      {lacking.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon="chat-question-outline"
            text={t('guided.missing.slips', {number: lacking.length})}
            action={{
              label: t('guided.missing.answer'),
              onPress: () => start(0),
            }}
          />
          <Chips scroll>
            {lacking.slice(0, SLIPS_NAMED).map((each, index) => (
              <Chip
                key={each.id}
                label={`${formatShortDay(each.date, language)} ${yen(totalOf(each))}`}
                detail={each.lines[0].description}
                onPress={() => start(index)}
              />
            ))}
          </Chips>
        </>
      )}
      {slip && (
        <AnswerSlipDialog
          key={slip.id}
          slip={slip}
          title={t('guided.missing.progress', {
            number: walk.at + 1,
            total: walk.slips.length,
          })}
          onNext={() => setWalk({...walk, at: walk.at + 1})}
          onClose={() => setWalk(undefined)}
        />
      )}
    </>
  );
}
