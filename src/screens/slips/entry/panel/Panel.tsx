import {memo, useDeferredValue, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Cell} from '@/domain/entry/cells';
import {changeLine} from '@/domain/entry/edits';
import {themedStyles} from '@/theme/styles';
import {RADIUS} from '@/theme/theme';
import {GuidedInterview} from '@/screens/guided/GuidedInterview';
import {useTemplatesFor} from '@/screens/guided/useTemplatesFor';
import {useFormPart, useSlipForm} from '../form/context';
import {useEntryLayout} from '../useEntryLayout';
import {AmountPad} from './AmountPad';
import {DatePad} from './DatePad';
import {PickList} from './PickList';
import {Toolbar} from './Toolbar';

function Interview({line}: {line: number}): ReactElement {
  const form = useSlipForm();
  const templatesFor = useTemplatesFor();
  const written = form.state.draft.lines[line];
  const {interviews} = form;
  // As they were when it began: a new version must not disturb an interview.
  const [templates] = useState(() => templatesFor(written));
  return (
    <GuidedInterview
      templates={templates}
      previous={written.guided}
      resumed={interviews.on(written)}
      onProgress={interview => interviews.keep(written, interview)}
      onDone={(description, guided) => {
        interviews.forget(written);
        form.edit(draft => changeLine(draft, line, {description, guided}));
        form.goOn();
      }}
      onCancel={() => {
        interviews.forget(written);
        form.edit(draft => draft);
      }}
    />
  );
}

function Helps({cell}: {cell: Cell}): ReactElement {
  if (cell.field === 'amount') {
    return <AmountPad key={cell.line} line={cell.line} />;
  }
  return cell.field === 'date' ? <DatePad /> : <PickList />;
}

/** Under the slip, never over it: chips, a list, the keypad, the calendar or Guided. */
export const Panel = memo(function Tray() {
  const styles = useStyles();
  const {layout, sideways} = useEntryLayout();
  const cell = useFormPart(state => state.cell);
  // The paper is drawn first, and the panel a frame later.
  const ready = useDeferredValue(true, false);
  // Each start of Guided is drawn anew, for its own line and with the focus.
  const interview = useFormPart(state =>
    state.guiding ? state.revision : undefined,
  );
  const guiding = interview !== undefined;
  return (
    <View
      testID="panel"
      style={[
        styles.panel,
        layout === 'phone' && cell?.field !== 'amount' && styles.phone,
        cell?.field === 'date' && styles.tall,
        sideways && styles.beside,
      ]}>
      {ready && cell && guiding && (
        <Interview key={interview} line={cell.line} />
      )}
      {ready && cell && !guiding && (
        <>
          {/* On a phone the keypad's own row of chips takes the toolbar's place. */}
          {(layout !== 'phone' || cell.field !== 'amount') && (
            <Toolbar cell={cell} />
          )}
          <Helps cell={cell} />
        </>
      )}
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 242,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  phone: {flexBasis: 286},
  tall: {flexBasis: 420},
  beside: {flexBasis: 0},
}));
