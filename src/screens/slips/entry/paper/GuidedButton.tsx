import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../../components/Chip';
import {useWords} from '../../../../i18n/useWords';
import {useSlipForm} from '../form/context';

const ICONS = {
  unanswered: 'chat-question-outline',
  answered: 'check-circle-outline',
  outdated: 'alert-outline',
} as const;

export const GuidedButton = memo(function Guided({
  line,
  answers,
}: {
  line: number;
  answers: keyof typeof ICONS;
}) {
  const {t} = useWords();
  const form = useSlipForm();
  const start = () => {
    form.moveTo({line, field: 'description'});
    form.update({guiding: true});
  };
  return (
    <View style={styles.place}>
      <Chip icon={ICONS[answers]} label={t('entry.guided')} onPress={start} />
    </View>
  );
});

const styles = StyleSheet.create({
  place: {justifyContent: 'center', paddingHorizontal: 4, marginVertical: -1},
});
