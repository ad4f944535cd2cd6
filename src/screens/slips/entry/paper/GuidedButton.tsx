import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@/components/Chip';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from '../form/context';
import {startGuided} from '../form/guiding';

const ICONS = {
  unanswered: 'chat-question-outline',
  unfinished: 'progress-question',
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
  return (
    <View style={styles.place}>
      <Chip
        icon={ICONS[answers]}
        label={t('entry.guided')}
        onPress={() => startGuided(form, line)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  place: {justifyContent: 'center', paddingHorizontal: 4, marginVertical: -1},
});
