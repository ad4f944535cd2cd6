import {memo, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {fieldsOf, linesInUse, sidesInLines} from '@/domain/entry/cells';
import {SIDES, freeSides, type Slip} from '@/domain/slips/slip';
import {useTheme} from '@/theme/styles';
import {useFormPart, useSlipForm} from '../form/context';
import {useEntryLayout} from '../useEntryLayout';
import {Band} from './Band';
import {Foot} from './Foot';
import {Heads} from './Heads';
import {Line} from './Line';
import {SheetContext, type Sheet} from './sheet';
import {SpareLines} from './SpareLines';
import {useReveal} from './useReveal';

/** Gives up its height before the panel does, down to a few lines. */
const Leaf = styled.View<{$ink: string}>`
  flex-shrink: 1000;
  min-height: 104px;
  overflow: hidden;
  border: 2px solid ${({$ink}) => $ink};
  border-radius: 3px;
  background-color: ${({theme}) => theme.colors.paper};
`;

interface Props {
  saved: Slip | undefined;
  /** An on-screen keyboard has left little height, and the line being written needs it all. */
  cramped: boolean;
  save(then: 'leave'): void;
}

export const Paper = memo(function Slipsheet({saved, cramped, save}: Props) {
  const form = useSlipForm();
  const {type} = form.state.draft;
  const ink = useTheme().inks[type];
  const stacked = useEntryLayout().layout === 'phone';
  const twoSided = useFormPart(state => sidesInLines(state.draft).length === 2);
  const count = useFormPart(({draft, cell}) =>
    Math.max(1, (cell?.line ?? 0) + 1, linesInUse(draft)),
  );
  const {reveal, activeCell, content, scrollProps} = useReveal();
  const sheet = useMemo<Sheet>(
    () => ({
      ink,
      ...StyleSheet.create({rule: {borderColor: `${ink}55`}}),
      fields: fieldsOf(twoSided ? SIDES : freeSides(type)),
      twoSided,
      stacked,
      reveal,
      activeCell,
      goOn: () => form.goOn() || save('leave'),
    }),
    [form, ink, activeCell, reveal, save, stacked, twoSided, type],
  );
  return (
    <SheetContext value={sheet}>
      <Leaf $ink={ink}>
        <ScrollView
          {...scrollProps}
          tabIndex={form.readOnly ? 0 : undefined}
          keyboardShouldPersistTaps="always">
          <View ref={content} collapsable={false}>
            <Band saved={saved} />
            {!stacked && <Heads />}
            {Array.from({length: count}, (_, index) => (
              <Line key={index} index={index} />
            ))}
            <SpareLines from={count} />
          </View>
        </ScrollView>
        {!cramped && <Foot saved={saved} />}
      </Leaf>
    </SheetContext>
  );
});
