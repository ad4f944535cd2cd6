import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ErrorText} from '@/components/Field';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {narrow as narrowed} from '@/domain/typing/width';
import {useWords} from '@/i18n/useWords';
import {useKeyCommand} from '@/screens/useKeyCommand';
import {TOUCH} from '@/theme/theme';
import {AnswerInput, type AnswerInputHandle} from './AnswerInput';
import {NumberPad} from './NumberPad';
import {Actions, Pills, Tiles} from './Options';
import type {Step} from './step';
import {StepHeader} from './StepHeader';

interface Props {
  step: Step;
  narrow: boolean;
  /** Something has been typed at this step. */
  touched: boolean;
  preview: ReactNode;
  onTouch(): void;
  onBack?(): void;
  onClose(): void;
}

/** The option that the last digits typed stand for; 0 is the last one. */
function numbered(typed: string, count: number): number | undefined {
  const number = [2, 1]
    .map(digits => narrowed(typed).slice(-digits))
    .find(end => /^\d+$/.test(end) && Number(end) <= count);
  return number === undefined ? undefined : (Number(number) || count) - 1;
}

/** Draws a step, for touch and for a hardware keyboard. */
export function StepView({
  step,
  narrow,
  touched,
  preview,
  onTouch,
  onBack,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const {key, field, options, actions, error, warning, tileWidth} = step;
  const input = useRef<AnswerInputHandle>(null);
  const all = [...options, ...actions];
  const opening = {key, marked: step.marked, hadOptions: all.length > 0};
  const [state, setState] = useState(opening);
  if (state.key !== key) {
    setState(opening);
  }
  const {marked, hadOptions} = state;
  const mark = (index: number) => setState({...state, marked: index});
  // In a field, Up from the first option returns to the text.
  const move = (by: -1 | 1) =>
    mark(
      field
        ? Math.max(-1, Math.min(marked + by, all.length - 1))
        : (Math.max(marked, by < 0 ? 0 : -1) + by + all.length) % all.length,
    );
  useKeyCommand({
    up: () => move(-1),
    down: () => move(1),
    left: () => !field && move(-1),
    right: () => !field && move(1),
    pageUp: () => onBack?.(),
    escape: onClose,
  });
  const type = (text: string) => {
    if (field) {
      mark(-1);
      onTouch();
      field.onType(text);
    } else {
      mark(numbered(text, all.length) ?? marked);
    }
  };

  const actionButtons = (
    <Actions options={actions} marked={marked - options.length} />
  );
  const optionButtons = tileWidth ? (
    <Tiles options={options} marked={marked} width={tileWidth} />
  ) : (
    <Pills options={options} marked={marked} />
  );
  const keypad = field?.isNumber && (
    <NumberPad
      text={field.text}
      touched={touched}
      narrow={narrow}
      onChange={text => {
        input.current?.write(text);
        type(text);
      }}
    />
  );
  const errorText = error && <ErrorText>{error}</ErrorText>;
  // Above a phone's keypad there is one line, which holds its height so that no key moves under a finger.
  const oneLine = narrow && !!keypad;
  const actionsInHeader = !narrow && actions.length <= 2;
  return (
    <>
      <StepHeader step={step} narrow={narrow} onBack={onBack} onClose={onClose}>
        {actionsInHeader && actionButtons}
      </StepHeader>
      <View style={[styles.body, oneLine ? styles.fixed : styles.beside]}>
        <View style={!oneLine && styles.main}>
          <AnswerInput
            ref={input}
            step={step}
            onType={type}
            onEnter={() => (all[marked]?.onPick ?? step.onEnter)?.()}
          />
          {oneLine ? (
            <View style={hadOptions ? styles.line : styles.errorLine}>
              {errorText || (
                <ScrollView horizontal keyboardShouldPersistTaps="always">
                  <Row>
                    {optionButtons}
                    {actionButtons}
                  </Row>
                </ScrollView>
              )}
            </View>
          ) : (
            <ScrollView
              key={key}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.scrolled}>
              {errorText}
              {warning && (
                <Text role="alert" size="small" tone="warning">
                  {warning}
                </Text>
              )}
              <View
                role={
                  options[0]?.checked === undefined ? 'group' : 'radiogroup'
                }
                aria-label={field ? t('guided.earlier') : step.title}
                style={styles.options}>
                {optionButtons}
              </View>
              {preview}
            </ScrollView>
          )}
        </View>
        {keypad}
      </View>
      {!actionsInHeader && !oneLine && actions.length > 0 && (
        <Row wrap gap={0} justify="flex-end" style={styles.footer}>
          {actionButtons}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: 10, columnGap: 12},
  beside: {flex: 1, flexDirection: 'row', minHeight: 2 * TOUCH + 8},
  fixed: {paddingBottom: 4},
  main: {flex: 1},
  line: {height: TOUCH + 2, justifyContent: 'center'},
  errorLine: {minHeight: 22, justifyContent: 'center'},
  scrolled: {gap: 4, paddingVertical: 4},
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  footer: {padding: 4},
});
