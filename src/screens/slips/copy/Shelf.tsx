import {Children, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Action} from '@/components/Banner';
import {Button, IconButton} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Column, ListCard, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useOverviewRoom} from '../list/useOverviewRoom';

interface Props {
  title: string;
  /** Makes the title lead to the whole list. */
  link?: Action;
  action?: Action;
  children: ReactNode;
}

/** Cards in a column beside the list, or where it is narrow in one line above it. */
export function Shelf({title, link, action, children}: Props): ReactElement {
  const {t} = useWords();
  const beside = useLayout() === 'landscape';
  const folds = useOverviewRoom() === 'little';
  const [unfolded, setUnfolded] = useState(false);
  const cards = Children.toArray(children) as ReactElement[];
  const heading = (
    <Text role="heading" bold numberOfLines={1} style={styles.shrink}>
      {title}
    </Text>
  );
  return (
    <ListCard>
      <Row gap={0}>
        {link ? (
          <Touchable
            aria-label={`${title}: ${link.label}`}
            onPress={link.onPress}
            style={styles.head}>
            {heading}
            <Icon name="chevron-right" size={20} />
          </Touchable>
        ) : (
          <View style={styles.head}>{heading}</View>
        )}
        {action && (
          <Button kind="clear" title={action.label} onPress={action.onPress} />
        )}
        {folds && cards.length > 0 && (
          <IconButton
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={t(unfolded ? 'list.fold' : 'list.unfold', {title})}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Row>
      {cards.length === 0 || (folds && !unfolded) ? null : beside ||
        cards.length === 1 ? (
        <Column gap={6} style={styles.cards}>
          {cards}
        </Column>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.cards, styles.line]}>
          {cards.map(card => (
            <View key={card.key} style={styles.slot}>
              {card}
            </View>
          ))}
        </ScrollView>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  head: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingLeft: 12,
  },
  shrink: {flexShrink: 1},
  cards: {paddingHorizontal: 10, paddingBottom: 10},
  line: {gap: 8, alignItems: 'flex-start'},
  slot: {width: 296},
});
