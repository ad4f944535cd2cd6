import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {IconButton} from '@/components/Button';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatDay, weekdayOf} from '@/domain/calendar';
import {postingName} from '@/domain/chart/account';
import {
  BAND,
  DATE_CELL,
  sharedSideOf,
  sideOfField,
  type Cell,
} from '@/domain/entry/cells';
import {numberFor} from '@/domain/slips/numbering';
import {ACCOUNT_FIELD, SUB_FIELD, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart, useGetBooks} from '@/store/hooks';
import {themedStyles, useTheme} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {ChangeTypeDialog} from '../ChangeTypeDialog';
import {finishTyping} from '../form/lineActions';
import {useFormPart, useSlipForm} from '../form/context';
import {stepDate} from '../form/slipActions';
import {textWidth} from './columns';
import {InputSlot} from './InputSlot';
import {Problems} from './Problems';
import {cellName} from './cellNames';
import {useSlipGrid} from './slipGrid';

const Colour = styled.View<{$colour: string}>`
  flex-flow: row wrap;
  align-items: center;
  row-gap: 4px;
  padding: 3px 8px 4px;
  background-color: ${({$colour}) => $colour};
`;

/** A window of paper in the band. `field` is the one to enter; `active` the one being typed in. */
function BandCell({
  field,
  active,
  text,
}: {
  field: Cell['field'];
  active: Cell['field'] | undefined;
  text: string;
}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const {stacked} = useSlipGrid();
  const name = cellName(t, {line: BAND, field: active ?? field}, true);
  const written = (
    <Text align="center" numberOfLines={2}>
      {text}
    </Text>
  );
  return (
    <View
      style={[
        styles.window,
        stacked && styles.narrow,
        field === 'date'
          ? styles.date
          : {minWidth: Math.min(textWidth(text, 15) + 14, stacked ? 168 : 240)},
        active && styles.active,
      ]}>
      {active ? (
        <InputSlot label={name} placeholder={text} />
      ) : form.readOnly ? (
        <View style={styles.written}>{written}</View>
      ) : (
        <Touchable
          aria-label={`${name}: ${text}`}
          onPress={() => form.moveTo({line: BAND, field})}
          style={styles.written}>
          {written}
        </Touchable>
      )}
    </View>
  );
}

function ChangeTypeButton({saved}: {saved: Slip | undefined}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-horizontal"
        tone="onPrimary"
        label={t('entry.changeType')}
        onPress={() => {
          finishTyping(form);
          setOpen(true);
        }}
      />
      {open && (
        <ChangeTypeDialog
          form={form}
          saved={saved}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export const Band = memo(function SlipBand({saved}: {saved: Slip | undefined}) {
  const {t, language} = useWords();
  const {bands} = useTheme();
  const styles = useStyles();
  const form = useSlipForm();
  const {twoSided, stacked, reveal} = useSlipGrid();
  const chart = useChart();
  const getBooks = useGetBooks();
  const view = useRef<View>(null);
  const type = useFormPart(state => state.draft.type);
  const shared = useFormPart(state => sharedSideOf(state.draft));
  const passbook = useFormPart(state => !!state.draft.passbook);
  const date = useFormPart(state => state.draft.date);
  const typedDate = useFormPart(state => state.draft.typedDate);
  const preset = useFormPart(state => state.draft.preset);
  const active = useFormPart(state =>
    state.cell?.line === BAND && state.cell.field !== 'receiptTotal'
      ? state.cell.field
      : undefined,
  );
  const problems = useFormPart(state => state.problems).filter(
    problem => problem.line === BAND && problem.field !== 'receiptTotal',
  );
  useEffect(() => active && reveal(view.current), [active, reveal]);
  const side = twoSided ? undefined : shared;
  const step = (days: number) =>
    !form.readOnly && (
      <IconButton
        icon={days < 0 ? 'menu-left' : 'menu-right'}
        tone="onPrimary"
        label={t(days < 0 ? 'entry.previousDay' : 'entry.nextDay')}
        repeatable
        onPress={() => stepDate(form, days)}
      />
    );
  const day = (
    <View style={[styles.group, stacked && styles.wholeRow]}>
      {step(-1)}
      <BandCell
        field={DATE_CELL.field}
        active={active === 'date' ? active : undefined}
        text={
          typedDate ??
          t('entry.dayAndWeekday', {
            day: formatDay(date, language),
            weekday: weekdayOf(date, language),
          })
        }
      />
      {step(1)}
    </View>
  );
  return (
    <View ref={view}>
      <Colour $colour={bands[type]}>
        <View style={[styles.titles, stacked && styles.stackedTitles]}>
          <Text
            role="heading"
            size={stacked ? 'large' : 'title'}
            bold
            tone="onPrimary"
            style={language === 'ja' && !stacked && styles.spaced}>
            {t(`slip.title.${type}`)}
          </Text>
          <Text size={stacked ? 'small' : 'body'} tone="onPrimary">
            {t('slip.number', {
              number: numberFor(getBooks(), type, date, saved),
            })}
          </Text>
          {!stacked && !form.readOnly && <ChangeTypeButton saved={saved} />}
        </View>
        {!stacked && day}
        {side && (
          <View style={[styles.group, styles.fixed]}>
            <Text size="small" tone="onPrimary">
              {t(passbook ? `entry.bankOn.${side}` : `slip.side.${side}`)}
            </Text>
            <BandCell
              field={ACCOUNT_FIELD[side]}
              active={active && sideOfField(active) ? active : undefined}
              text={
                (!active && Object.values(preset.typed ?? {})[0]) ||
                postingName(
                  chart,
                  preset[ACCOUNT_FIELD[side]],
                  preset[SUB_FIELD[side]],
                  language,
                )
              }
            />
          </View>
        )}
        {stacked && day}
      </Colour>
      <Problems problems={problems} />
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  group: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  wholeRow: {width: '100%', justifyContent: 'center'},
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexGrow: 1,
    columnGap: 14,
    paddingLeft: 6,
  },
  stackedTitles: {flexBasis: 0, columnGap: 8, paddingLeft: 2},
  spaced: {letterSpacing: 5},
  fixed: {gap: 8, paddingLeft: 8},
  window: {width: 150, borderRadius: 4, backgroundColor: colors.paper},
  narrow: {width: 116},
  date: {width: 176},
  active: {backgroundColor: colors.highlight},
  written: {minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 6},
}));
