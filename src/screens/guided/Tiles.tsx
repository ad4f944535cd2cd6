import type {ReactElement} from 'react';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';

interface Props {
  tiles: readonly {title: string; detail: string; wrong?: boolean}[];
  /** Tiles share each row, and none is narrower than this. */
  minWidth: number;
  /** The one that Enter takes. */
  marked: number;
  onPick(index: number): void;
}

/** Options of two lines each: templates to choose from, or answers to change. */
export function Tiles({tiles, minWidth, marked, onPick}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap={6} align="stretch" style={styles.tiles}>
      {tiles.map(({title, detail, wrong}, index) => (
        <Touchable
          key={index}
          onPress={() => onPick(index)}
          style={[
            styles.tile,
            {flexBasis: minWidth},
            index === marked && styles.marked,
          ]}>
          <Text bold numberOfLines={1} tone={wrong ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text size="small" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tiles: {paddingTop: 2},
  tile: {
    flexGrow: 1,
    minHeight: TOUCH + 4,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  marked: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
