import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '@/components/Banner';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {yen} from '@/domain/money';
import type {Plan} from '@/domain/readyMade/kind';
import {useWords} from '@/i18n/useWords';

/** What the app worked out, to hold against the paper. */
export function Results({plan}: {plan: Plan}): ReactElement {
  const {t, explain} = useWords();
  const notice = plan.problem ?? plan.doubt;
  const agrees = notice?.code === 'readyMade.cashAgrees';
  return (
    <Column gap={4} aria-live="polite">
      {plan.results.map(([name, amount], at) => {
        const last = at === plan.results.length - 1;
        return (
          <Row key={name}>
            <Text grow bold={last} align="right">
              {t(`readyMade.result.${name}`)}
            </Text>
            <Text
              bold={last}
              size={last ? 'large' : 'body'}
              align="right"
              style={styles.amount}>
              {yen(amount)}
            </Text>
          </Row>
        );
      })}
      {notice && (
        <Banner tone={agrees ? 'success' : 'warning'} text={explain(notice)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({amount: {minWidth: 130, paddingRight: 12}});
