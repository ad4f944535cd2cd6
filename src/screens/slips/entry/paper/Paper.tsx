import {memo, useMemo} from 'react';
import {ScrollView, View} from 'react-native';
import {Text} from '../../../../components/Text';
import {fieldsOf, sidesInLines} from '../../../../domain/entry/cells';
import {isEmptyLine} from '../../../../domain/slips/draft';
import {SIDES, freeSides, type Slip} from '../../../../domain/slips/slip';
import {useWords} from '../../../../i18n/useWords';
import {useLayout, useTheme} from '../../../../theme/styles';
import {useFormPart, useSlipForm} from '../form/context';
import type {FormState} from '../form/SlipForm';
import {Band} from './Band';
import {columnOf} from './columns';
import {Foot} from './Foot';
import {Line} from './Line';
import {usePaperStyles} from './paperStyles';
import {SheetContext, fieldName, type Sheet} from './sheet';
import {SpareLines} from './SpareLines';
import {useReveal} from './useReveal';

/** Down to the last line that is written on or has the pen. */
const linesInUse = ({draft, cell}: FormState): number =>
  Math.max(
    0,
    cell?.line ?? 0,
    draft.lines.map(line => isEmptyLine(line, draft.preset)).lastIndexOf(false),
  ) + 1;

const isSub = (field: string) => field.endsWith('SubId');

interface Props {
  saved: Slip | undefined;
  save(then: 'leave'): void;
}

export const Paper = memo(function Slipsheet({saved, save}: Props) {
  const {t} = useWords();
  const styles = usePaperStyles();
  const form = useSlipForm();
  const {type} = form.state.draft;
  const ink = useTheme().inks[type];
  const stacked = useLayout() === 'phone';
  const twoSided = useFormPart(state => sidesInLines(state.draft).length === 2);
  const count = useFormPart(linesInUse);
  const {reveal, content, scrollProps} = useReveal();
  const sheet = useMemo<Sheet>(
    () => ({
      ink,
      rule: `${ink}55`,
      fields: fieldsOf(twoSided ? SIDES : freeSides(type)),
      twoSided,
      stacked,
      reveal,
      goOn: () => form.goOn() || save('leave'),
    }),
    [form, ink, reveal, save, stacked, twoSided, type],
  );
  return (
    <SheetContext value={sheet}>
      <ScrollView
        {...scrollProps}
        tabIndex={form.readOnly ? 0 : undefined}
        keyboardShouldPersistTaps="always"
        style={styles.scroll}>
        <View
          ref={content}
          collapsable={false}
          style={[styles.paper, {borderColor: ink}]}>
          <Band saved={saved} />
          {!stacked && (
            <View aria-hidden style={styles.row}>
              <View style={styles.corner} />
              {sheet.fields.map(field => (
                <View
                  key={field}
                  style={[
                    styles.head,
                    columnOf(field, sheet),
                    {borderColor: sheet.rule},
                  ]}>
                  <Text
                    size="small"
                    bold
                    align="center"
                    color={ink}
                    numberOfLines={1}>
                    {twoSided && isSub(field)
                      ? t('entry.sub')
                      : fieldName(t, field, twoSided)}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {Array.from({length: count}, (_, index) => (
            <Line key={index} index={index} />
          ))}
          <SpareLines from={count} />
          <Foot saved={saved} />
        </View>
      </ScrollView>
    </SheetContext>
  );
});
