import {memo, type ReactElement} from 'react';
import type {
  ItemType,
  RenderListItemPropsInterface,
} from 'react-native-dropdown-picker';
import {Icon, type IconName} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable, useStableAction} from '@/components/Touchable';
import type {PickItem} from '@/domain/entry/pickItems';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import {groupName, itemDetail, matchedWord} from './itemWords';

export interface PickerItem extends ItemType<string> {
  pickItem: PickItem;
  index: number;
  startsGroup: boolean;
}

const ICONS: Partial<Record<PickItem['kind'], IconName>> = {
  asDescription: 'pencil-outline',
  newAccount: 'plus',
  newSub: 'plus',
};

interface Props {
  index: number;
  label: string;
  /** The everyday word that found it. */
  word?: string;
  detail: string;
  /** The name of the group that starts at this row, if one does. */
  heading?: string;
  /** Of a row that adds something, where the others find something. */
  icon?: IconName;
  selected: boolean;
  onPress(): void;
}

/** Takes only plain values, so that a row whose words stay the same is not redrawn. */
const Row = memo(function ListedItem({
  index,
  label,
  word,
  detail,
  heading,
  icon,
  selected,
  onPress,
}: Props) {
  const styles = useStyles();
  const highlighted = useFormPart(
    state => state.highlighted === state.pickItems.chips.length + index,
  );
  return (
    <Touchable
      tabIndex={-1}
      onPress={onPress}
      style={[
        styles.row,
        heading !== undefined && styles.start,
        highlighted && styles.highlighted,
      ]}>
      {heading ? (
        <Text
          aria-hidden
          size="small"
          tone="muted"
          numberOfLines={2}
          style={styles.group}>
          {heading}
        </Text>
      ) : null}
      {icon && <Icon name={icon} size={18} />}
      <Text
        grow
        numberOfLines={1}
        tone={icon ? 'accent' : 'text'}
        bold={highlighted || selected}>
        {label}
        {word && <Text size="small" tone="muted">{`  ${word}`}</Text>}
      </Text>
      {selected && <Icon name="check" size={18} />}
      <Text
        size="small"
        tone="muted"
        align="right"
        numberOfLines={2}
        style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
});

/** A row of the picker, which says whether it is the selected one and takes the press. */
export function ItemRow({
  item,
  label,
  isSelected,
  onPress,
}: RenderListItemPropsInterface<string>): ReactElement {
  const words = useWords();
  const form = useSlipForm();
  const {pickItem, index, startsGroup} = item as PickerItem;
  // The library's types say a value, but its code takes the item.
  const press = useStableAction(() =>
    (onPress as (pressed: unknown) => void)(item),
  );
  return (
    <Row
      index={index}
      label={label}
      word={matchedWord(words, pickItem)}
      detail={itemDetail(words, form.books(), pickItem)}
      heading={startsGroup ? groupName(words, pickItem.group) : undefined}
      icon={ICONS[pickItem.kind]}
      selected={isSelected}
      onPress={press}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 88,
    paddingRight: 12,
  },
  start: {borderTopWidth: 1, borderColor: colors.border},
  highlighted: {backgroundColor: colors.accentTint},
  group: {position: 'absolute', left: 12, width: 68},
  detail: {maxWidth: '45%'},
}));
