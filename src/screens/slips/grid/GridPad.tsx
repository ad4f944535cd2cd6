import {memo, useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {BACKSPACE, Keypad} from '@/components/Keypad';
import {Text} from '@/components/Text';
import type {GridCell} from '@/domain/copyGrid/cells';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import type {GridActions} from './useGridEditing';
import {PAD_WIDTH} from './useGridLayout';

const NEXT = 'next';
const HIDE = 'hide';

interface Props {
  field: GridCell['field'] | undefined;
  beside: boolean;
  actions: GridActions;
  onEnter(): void;
}

export const GridPad = memo(function Pad({
  field,
  beside,
  actions,
  onEnter,
}: Props) {
  const {t} = useWords();
  const styles = useStyles();
  const onKey = useCallback(
    (key: string) => {
      if (key === NEXT) {
        onEnter();
      } else if (key === HIDE) {
        actions.moveTo(null);
      } else {
        actions.pressKey(key);
      }
    },
    [actions, onEnter],
  );
  const rows = useMemo(() => {
    const isDate = field === 'date';
    return [
      ['7', '8', '9', BACKSPACE],
      ['4', '5', '6', isDate ? '/' : '+'],
      ['1', '2', '3', {value: HIDE, label: t('grid.hidePad')}],
      [
        ...(isDate ? ['0'] : ['0', '00', '000']),
        {value: NEXT, label: t('grid.next'), primary: true},
      ],
    ];
  }, [t, field]);
  const numeric = field === 'date' || field === 'amount';
  return numeric || beside ? (
    <View style={[styles.pad, beside ? styles.beside : styles.below]}>
      {numeric ? (
        <Keypad rows={rows} onKey={onKey} />
      ) : (
        <Text tone="muted" align="center" style={styles.hint}>
          {t('grid.padHint')}
        </Text>
      )}
    </View>
  ) : null;
});

const useStyles = themedStyles(({colors}) => ({
  pad: {padding: 6, borderColor: colors.border, backgroundColor: colors.card},
  beside: {width: PAD_WIDTH, borderLeftWidth: 1, justifyContent: 'flex-end'},
  below: {height: 204, borderTopWidth: 1},
  hint: {marginVertical: 'auto', paddingHorizontal: 16},
}));
