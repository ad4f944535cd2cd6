import {memo, useEffect, useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {fieldsOf, linesInUse, sidesInLines} from '@/domain/entry/cells';
import {memo as memoized} from '@/domain/memo';
import type {Side, Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {useTheme} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import type {FormState} from '../form/formState';
import {useEnterKey} from '../form/useEnterKey';
import {useEntryLayout} from '../useEntryLayout';
import {Band} from './Band';
import {columnsFor, nameWidths} from './columns';
import {Foot} from './Foot';
import {Heads} from './Heads';
import {Line} from './Line';
import {SlipGridContext, type SlipGrid} from './slipGrid';
import {SlipInput, type SlipInputHandle, type Slot} from './SlipInput';
import {SpareLines} from './SpareLines';
import {TotalRow} from './TotalRow';
import {useReveal} from './useReveal';
import {useRoomForFoot} from './useRoomForFoot';

const BORDER = 2;

/** Gives up its height before anything else does, down to one row. */
const Frame = styled.View<{$ink: string}>`
  flex-shrink: 1;
  min-height: ${TOUCH + 2 * BORDER}px;
  overflow: hidden;
  border: ${BORDER}px solid ${({$ink}) => $ink};
  border-radius: 3px;
  background-color: ${({theme}) => theme.colors.paper};
`;

interface Props {
  saved: Slip | undefined;
  save(then: 'leave'): void;
  onClearLine(line: number): void;
}

export const Paper = memo(function SlipPaper({
  saved,
  save,
  onClearLine,
}: Props) {
  const {language} = useWords();
  const form = useSlipForm();
  const chart = useChart();
  const ink = useTheme().inks[useFormPart(state => state.draft.type)];
  const stacked = useEntryLayout().layout === 'phone';
  // Joined, since a selected list would be a new one at every keystroke.
  const sides = useFormPart(state => sidesInLines(state.draft).join());
  const widthsOf = useMemo(
    () =>
      memoized((state: FormState) => nameWidths(chart, state, language).join()),
    [chart, language],
  );
  const widths = useFormPart(widthsOf);
  const count = useFormPart(({draft, cell}) =>
    Math.max(1, (cell?.line ?? 0) + 1, linesInUse(draft)),
  );
  const slot = useRef<Slot>(null);
  const input = useRef<SlipInputHandle>(null);
  const {reveal, revealAgain, activeCell, content, scrollProps} = useReveal();
  useEffect(() => {
    let wasFresh = true;
    // The first key in a cell brings it back into view.
    return form.subscribe(() => {
      if (wasFresh && !form.state.fresh) {
        revealAgain();
      }
      wasFresh = form.state.fresh;
    });
  }, [form, revealAgain]);
  const grid = useMemo<SlipGrid>(() => {
    const shown = sides.split(',') as Side[];
    const twoSided = shown.length === 2;
    return {
      ink,
      ...StyleSheet.create({rule: {borderColor: `${ink}55`}}),
      fields: fieldsOf(shown),
      columns: columnsFor(widths.split(',').map(Number), stacked, twoSided),
      twoSided,
      stacked,
      reveal,
      activeCell,
      input,
      slot,
      clearLine: onClearLine,
    };
  }, [ink, activeCell, onClearLine, reveal, sides, stacked, widths]);
  const enter = useEnterKey(form, save);

  const faulted = useFormPart(({cell, problems}) =>
    problems.some(({line}) => line === cell?.line),
  );
  const foot = useRoomForFoot(
    (stacked ? 3 + Number(grid.twoSided) : 1) + Number(faulted),
  );
  return (
    <SlipGridContext value={grid}>
      <Frame $ink={ink} onLayout={foot.onLayout}>
        <ScrollView
          {...scrollProps}
          tabIndex={form.readOnly ? 0 : undefined}
          keyboardShouldPersistTaps="always">
          <View
            ref={content}
            collapsable={false}
            onLayout={() => input.current?.follow()}>
            <Band saved={saved} />
            <TotalRow />
            {!stacked && <Heads />}
            {Array.from({length: count}, (_, index) => (
              <Line key={index} index={index} />
            ))}
            <SpareLines from={count} />
            {/* Last, so that Tab out of the slip goes on to the buttons. */}
            {!form.readOnly && (
              <SlipInput
                ref={input}
                content={content}
                slot={slot}
                onEnter={enter}
              />
            )}
          </View>
        </ScrollView>
        {foot.fits && <Foot saved={saved} />}
      </Frame>
    </SlipGridContext>
  );
});
