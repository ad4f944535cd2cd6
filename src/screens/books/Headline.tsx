import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import type {Report} from '@/domain/reports/report';
import {themedStyles, useLayout} from '@/theme/styles';

/** A book's main figures, in view wherever it is scrolled to. The last is the one that matters most. */
export function Headline({
  figures,
}: {
  figures: NonNullable<Report['headline']>;
}): ReactElement {
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  return (
    <View style={styles.strip}>
      {figures.map(({label, value}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={phone ? styles.half : styles.figure}>
          <Text size="small" tone="muted">
            {label}
          </Text>
          <Text
            bold
            size={phone ? 'body' : 'large'}
            tone={index === figures.length - 1 ? 'accent' : 'text'}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 6,
    rowGap: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  figure: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 8},
  half: {width: '50%', paddingHorizontal: 10},
}));
