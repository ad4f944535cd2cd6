import type {ReactElement, ReactNode} from 'react';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {themedStyles} from '@/theme/styles';

/** Names the rows below it, with their actions at its end. */
export function SectionBar({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.bar}>
      <Text role="heading" size="small" tone="muted" bold grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    minHeight: 32,
    paddingLeft: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
}));
