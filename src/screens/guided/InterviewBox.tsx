import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {themedStyles} from '@/theme/styles';

/** The body of a large dialog: a line, which scrolls when room is short, over its interview. */
export function InterviewBox({
  above,
  children,
}: {
  above: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.above}
        contentContainerStyle={styles.parts}>
        {above}
      </ScrollView>
      <View style={styles.box}>{children}</View>
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  above: {flexGrow: 0, flexShrink: 1},
  parts: {gap: 8, padding: 1},
  box: {
    flexGrow: 1,
    flexBasis: 250,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
