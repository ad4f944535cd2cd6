import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Banner} from '@/components/Banner';
import {IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Heading} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {useAppSelector, useBooksPart} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {RecoveryBanner} from '../firm/RecoveryBanner';

export function TopBar(): ReactElement {
  const {t, explain} = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const {name} = useBooksPart('business');
  const settingsProblem = useAppSelector(state => state.status.settingsProblem);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <Row style={styles.row}>
        <Heading grow tone="accent" numberOfLines={1}>
          {name}
        </Heading>
        <IconButton
          icon="cog-outline"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      {settingsProblem && (
        <Banner tone="danger" text={explain(settingsProblem)} />
      )}
      <RecoveryBanner />
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {height: 52, paddingLeft: 16, paddingRight: 4},
}));
