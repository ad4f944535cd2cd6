import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import {hiddenProblems} from '@/domain/slips/draftCheck';
import {totalOf, type Slip, type SlipLine} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {themedStyles, useTheme} from '@/theme/styles';
import {accountsOf, nameOf} from '../list/listed';

/** Makes a line a checkbox. */
export interface LineSelection {
  checked: boolean;
  disabled: boolean;
  note?: string;
  toggle(): void;
}

function Line({
  line,
  choice,
}: {
  line: SlipLine;
  choice?: LineSelection;
}): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  const chart = useChart();
  const hidden = Object.keys(hiddenProblems(chart, line)).length > 0;
  const content = (
    <>
      <Column gap={0} grow>
        {line.description ? <Text>{line.description}</Text> : null}
        <Text size="small" tone="muted">
          {accountsOf(chart, line, language)}
        </Text>
        {choice?.note ? <Text size="small">{choice.note}</Text> : null}
        {hidden && (
          <Row>
            <Badge tone="warning" label={t('copy.help.hidden')} />
          </Row>
        )}
      </Column>
      <View>
        <Text align="right">{yen(line.amount)}</Text>
        <Text size="small" tone="muted" align="right">
          {t(`slip.tax.${line.taxCategory}`)}
        </Text>
      </View>
    </>
  );
  return choice ? (
    <Touchable
      role="checkbox"
      aria-checked={choice.checked}
      disabled={choice.disabled}
      onPress={choice.toggle}
      style={styles.line}>
      <Icon
        name={choice.checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      />
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

interface Props {
  slip: Slip;
  choiceFor?(line: SlipLine): LineSelection;
}

/** A slip in small, on its paper. */
export function SlipPreview({slip, choiceFor}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  const band = useTheme().bands[slip.type];
  return (
    <View testID="slip-preview" style={[styles.paper, {borderColor: band}]}>
      <Row
        wrap
        justify="space-between"
        style={[styles.band, {backgroundColor: band}]}>
        <Text bold tone="onPrimary">
          {nameOf(words, slip)}
        </Text>
        <Text tone="onPrimary">{formatDay(slip.date, words.language)}</Text>
      </Row>
      {slip.lines.map(line => (
        <Line key={line.id} line={line} choice={choiceFor?.(line)} />
      ))}
      <Row justify="space-between" style={styles.band}>
        <Text bold>{words.t('slip.total')}</Text>
        <Text bold>{yen(totalOf(slip))}</Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  paper: {
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  band: {paddingHorizontal: 10, paddingVertical: 6},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
