import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {ListedTemplate} from '@/domain/guided/firmAccounts';
import {templateName} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {fullAccountLabel, requirementLabel} from './labels';
import {PatternText} from './PatternText';

interface Props {
  listed: ListedTemplate;
  onOpen(): void;
  onMenu(): void;
}

export function TemplateRow({
  listed: {template, account},
  onOpen,
  onMenu,
}: Props): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const name = templateName(template, language);
  const requirement = requirementLabel(words, template);
  return (
    <Row gap={0}>
      <Touchable onPress={() => onOpen()} style={styles.main}>
        <Row wrap style={styles.title}>
          <Text bold>{name}</Text>
          <Badge
            tone="muted"
            label={t('template.version', {version: template.version})}
          />
          {requirement && <Badge tone="accent" label={requirement} />}
        </Row>
        <Text size="small" tone="muted">
          {fullAccountLabel(words, account)}
        </Text>
        <PatternText template={template} size="small" />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        tone="muted"
        label={t('template.actionsFor', {name})}
        onPress={onMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {flex: 1, gap: 2, paddingLeft: 12, paddingVertical: 8},
  title: {rowGap: 0},
});
