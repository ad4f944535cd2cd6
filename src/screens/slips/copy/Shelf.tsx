import {Children, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Action} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Column, ListCard, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useLayout} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';

interface Props {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** Cards in a column beside the list, or where it is narrow in one line above it. */
export function Shelf({title, action, children}: Props): ReactElement {
  const beside = useLayout() === 'landscape';
  const cards = Children.toArray(children) as ReactElement[];
  return (
    <ListCard>
      <Row style={styles.head}>
        <Text role="heading" bold grow>
          {title}
        </Text>
        {action && (
          <Button kind="clear" title={action.label} onPress={action.onPress} />
        )}
      </Row>
      {cards.length === 0 ? null : beside || cards.length === 1 ? (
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
  head: {minHeight: TOUCH, paddingLeft: 12},
  cards: {paddingHorizontal: 10, paddingBottom: 10},
  line: {gap: 8},
  slot: {width: 296},
});
