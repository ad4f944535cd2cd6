import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/Button';
import {Chip, Chips} from '@/components/Chip';
import {BoxedInput} from '@/components/Field';
import {Column, Fill, Row} from '@/components/layout';
import {offersFor} from '@/domain/guided/offers';
import {promptOf, type Question} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {TOUCH} from '@/theme/theme';
import {onKeys, useUpAndDown} from './keys';
import {NumberPad} from './NumberPad';
import type {Exits} from './StepFrame';

interface Props extends Exits {
  question: Question;
  text: string;
  earlier: readonly string[];
  error: ReactNode;
  last: boolean;
  narrow: boolean;
  onType(text: string): void;
  onTake(text: string): void;
}

/** A text or number answer: its field, the earlier answers, and the keypad for a number. */
export function TypedAnswer({
  question,
  text,
  earlier,
  error,
  last,
  narrow,
  onType,
  onTake,
  ...exits
}: Props): ReactElement {
  const {t, language} = useWords();
  const isNumber = question.kind === 'number';
  const [untouched, setUntouched] = useState(true);
  const [marked, setMarked] = useState(-1);
  // The field is uncontrolled, so each press on the keypad mounts it again.
  const [padPresses, setPadPresses] = useState(0);
  // With answers to tap, the on-screen keyboard waits until the field is touched.
  const [wantsKeyboard, setWantsKeyboard] = useState(earlier.length === 0);
  const offers = offersFor(question, earlier, untouched ? '' : text);
  useUpAndDown(by =>
    setMarked(Math.max(-1, Math.min(marked + by, offers.length - 1))),
  );

  const type = (next: string) => {
    setUntouched(false);
    setMarked(-1);
    onType(next);
  };
  const take = () => onTake(offers[marked] ?? text);
  const hint = offers.length ? 'guided.typeOrPick' : 'guided.typeAnswer';
  const stacked = isNumber && narrow;
  return (
    <View style={[styles.parts, !narrow && styles.beside]}>
      <Column gap={0} grow={!narrow}>
        <Row>
          <Fill>
            <BoxedInput
              key={padPresses}
              autoFocus
              aria-label={promptOf(question, language)}
              placeholder={t(isNumber ? 'guided.number' : hint)}
              defaultValue={text}
              selectTextOnFocus={isNumber && untouched}
              showSoftInputOnFocus={!isNumber && wantsKeyboard}
              autoCorrect={!isNumber}
              returnKeyType={last ? 'done' : 'next'}
              blurOnSubmit={false}
              onTouchStart={() => setWantsKeyboard(true)}
              onChangeText={type}
              onSubmitEditing={take}
              onKeyPress={onKeys(exits)}
            />
          </Fill>
          <Button
            title={t(last ? 'guided.finish' : 'guided.next')}
            onPress={take}
          />
        </Row>
        <View style={stacked && styles.line}>
          {error}
          {!(stacked && error) && (
            <View role="group" aria-label={t('guided.earlier')}>
              <Chips scroll={stacked}>
                {offers.map((offer, index) => (
                  <Chip
                    key={offer}
                    label={offer}
                    selected={index === marked || undefined}
                    onPress={() => onTake(offer)}
                  />
                ))}
              </Chips>
            </View>
          )}
        </View>
      </Column>
      {isNumber && (
        <NumberPad
          text={text}
          untouched={untouched}
          narrow={narrow}
          onChange={next => {
            type(next);
            setPadPresses(padPresses + 1);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: {columnGap: 12, paddingTop: 2},
  beside: {flexDirection: 'row', alignItems: 'flex-start'},
  /** Holds its height, so that the keypad below never moves under a finger. */
  line: {minHeight: TOUCH, justifyContent: 'center'},
});
