import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {ListCard} from './layout';
import {Heading} from './Text';

/** A titled card of `ListRow`s, as Settings is made of. */
export function RowsCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      <Heading size="body" tone="accent" style={styles.title}>
        {title}
      </Heading>
      <View style={styles.rows}>{children}</View>
    </ListCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  title: {paddingHorizontal: 12, paddingVertical: 10},
  // The last row's rule goes under the card's own edge.
  rows: {borderTopWidth: 1, borderColor: colors.border, marginBottom: -1},
}));
