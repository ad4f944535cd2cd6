import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Field} from '@/components/Field';
import {Column} from '@/components/layout';
import {useLayout} from '@/theme/styles';

type FieldProps = Parameters<typeof Field>[0];

/** A text and, while English is on show, its English form: side by side where there is room. */
export function FieldPair({
  first,
  english,
}: {
  first: FieldProps;
  english: FieldProps | false;
}): ReactElement {
  const beside = useLayout() !== 'phone';
  return (
    <Column gap={6} style={beside && styles.beside}>
      <Field grow={beside} {...first} />
      {english && <Field grow={beside} {...english} />}
    </Column>
  );
}

const styles = StyleSheet.create({beside: {flexDirection: 'row', gap: 10}});
