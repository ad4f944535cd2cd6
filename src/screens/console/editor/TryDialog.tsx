import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Field} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {amountOf, followAmount} from '@/domain/guided/lineAnswers';
import type {Template} from '@/domain/guided/template';
import {trialLine} from '@/domain/guided/trial';
import {yen} from '@/domain/money';
import {parseAmount} from '@/domain/typing/amount';
import {useWords} from '@/i18n/useWords';
import {InterviewBox} from '@/screens/guided/InterviewBox';
import {InterviewPanel} from '@/screens/guided/InterviewPanel';
import {LineAnswers} from '@/screens/guided/LineAnswers';
import {LineSummary} from '@/screens/guided/LineSummary';

const FIRST_AMOUNT = '11,000';

interface Props {
  template: Template;
  accounts: readonly FirmAccount[];
  onClose(): void;
}

/** The client's own interview on a trial line, with a template that need not be published. */
export function TryDialog({template, accounts, onClose}: Props): ReactElement {
  const {t, explain} = useWords();
  const [{slip, templates}] = useState({
    slip: {chart: {accounts, subAccounts: []}, type: 'transfer' as const},
    templates: [template],
  });
  const [line, setLine] = useState(() => trialLine(template, FIRST_AMOUNT));
  const [answering, setAnswering] = useState(true);
  const amount = amountOf(line) ?? 0;
  const {problem} = parseAmount(line.amount);
  const {requiredFrom} = template;
  const requirement =
    requiredFrom === undefined
      ? undefined
      : amount >= requiredFrom
        ? t('template.trial.required')
        : t('template.trial.notRequired', {amount: yen(requiredFrom)});
  const startAgain = () => {
    setLine(trialLine(template, line.amount));
    setAnswering(true);
  };
  return (
    <Dialog large title={t('template.tryIt')} onClose={onClose}>
      <InterviewBox
        above={
          <>
            <Field
              label={t('template.trial.amount')}
              inputMode="numeric"
              selectTextOnFocus
              defaultValue={FIRST_AMOUNT}
              hint={requirement}
              error={problem && explain(problem)}
              onChangeText={typed =>
                setLine(old => followAmount({...old, amount: typed}))
              }
            />
            <LineSummary
              slip={slip}
              line={line}
              interviewing={answering}
              onChange={setLine}
              onAnswer={() => setAnswering(true)}
            />
          </>
        }>
        {answering ? (
          <InterviewPanel
            slip={slip}
            line={line}
            templates={templates}
            onChange={setLine}
            onFinish={() => setAnswering(false)}
            onClose={onClose}
          />
        ) : (
          <ScrollView>
            <Column pad={12}>
              <Text size="small" tone="muted" bold>
                {t('template.trial.firmSees')}
              </Text>
              <LineAnswers
                chart={slip.chart}
                templates={templates}
                line={{
                  ...line,
                  amount,
                  noneOfThese: line.noneOfThese ?? undefined,
                }}
              />
              <Row wrap justify="center">
                <Button
                  kind="clear"
                  icon="pencil-outline"
                  title={t('template.trial.change')}
                  onPress={() => setAnswering(true)}
                />
                <Button
                  kind="clear"
                  icon="refresh"
                  title={t('template.tryAgain')}
                  onPress={startAgain}
                />
              </Row>
            </Column>
          </ScrollView>
        )}
      </InterviewBox>
    </Dialog>
  );
}
