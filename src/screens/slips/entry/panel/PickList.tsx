import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {useFormPart} from '../form/context';
import {useEntryLayout} from '../useEntryLayout';
import {ItemList} from './ItemList';
import {LikelyChips} from './LikelyChips';

const NONE: never[] = [];

/** Chips beside the full list; above it on a phone. */
export function PickList(): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const phone = useEntryLayout().layout === 'phone';
  const chips = useFormPart(({pickItems}) =>
    pickItems.chips.length ? pickItems.chips : NONE,
  );
  const listed = useFormPart(state => state.pickItems.list.length > 0);
  const hint = useFormPart(({cell}) =>
    cell?.field === 'description'
      ? 'freeText'
      : cell?.field.endsWith('SubId')
        ? 'subHint'
        : undefined,
  );
  const compact = phone && listed;
  const likely = (
    <>
      <LikelyChips chips={chips} compact={compact} />
      {hint && !listed && (
        <Text size="small" tone="muted" style={styles.hint}>
          {t(`pickLists.${hint}`)}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.body, !phone && styles.columns]}>
      {compact ? (
        <View style={styles.chips}>{likely}</View>
      ) : (
        (chips.length > 0 || !listed) && (
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={styles.likely}
            contentContainerStyle={styles.chips}>
            {likely}
          </ScrollView>
        )
      )}
      <View
        style={
          listed
            ? [styles.body, !phone && chips.length > 0 && styles.divided]
            : styles.away
        }>
        <ItemList />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  body: {flex: 1, minWidth: 0},
  columns: {flexDirection: 'row'},
  likely: {flexGrow: 1.8, flexBasis: 0},
  chips: {paddingHorizontal: 12},
  divided: {borderLeftWidth: 1, borderColor: colors.border},
  away: {display: 'none'},
  hint: {paddingVertical: 8},
}));
