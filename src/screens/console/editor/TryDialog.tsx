import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Template} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {InterviewPanel} from '@/screens/guided/InterviewPanel';

/** The client's own interview, on a template that need not be published. */
export function TryDialog({
  template,
  onClose,
}: {
  template: Template;
  onClose(): void;
}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const [description, setDescription] = useState<string>();
  return (
    <Dialog title={t('template.tryIt')} onClose={onClose}>
      <View style={styles.panel}>
        {description === undefined ? (
          <InterviewPanel
            templates={[template]}
            onDone={setDescription}
            onCancel={onClose}
          />
        ) : (
          <Column gap={12} pad={16} grow style={styles.result}>
            <Text size="small" tone="muted" bold align="center">
              {t('template.tried')}
            </Text>
            <Text size="large" align="center">
              {description}
            </Text>
            <Row justify="center">
              <Button
                kind="clear"
                icon="refresh"
                title={t('template.tryAgain')}
                onPress={() => setDescription(undefined)}
              />
            </Row>
          </Column>
        )}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(({colors}) => ({
  panel: {
    height: 320,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  result: {justifyContent: 'center', backgroundColor: colors.paper},
}));
