import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {EmptyState, Pending} from '@/components/EmptyState';
import {SearchBox} from '@/components/Field';
import {Fill, Row} from '@/components/layout';
import {allPages} from '@/domain/api/paging';
import {firmAccounts, listedTemplates} from '@/domain/guided/firmAccounts';
import type {Template} from '@/domain/guided/template';
import {templateDraft, type TemplateDraft} from '@/domain/guided/templateDraft';
import {search} from '@/domain/search/match';
import {useWords} from '@/i18n/useWords';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {useRemote} from '@/store/sessionHooks';
import {RemoteList} from '../RemoteList';
import {useOpened} from '../useOpened';
import {AdoptButton} from './AdoptButton';
import {TemplateActions} from './TemplateActions';
import {TemplateRow} from './TemplateRow';
import {UpgradeOffer} from './UpgradeOffer';

async function load(api: FirmApi) {
  const [templates, added] = await Promise.all([
    api.templates(),
    allPages(api.clientAccounts),
  ]);
  const accounts = firmAccounts(added);
  return {templates, accounts, listed: listedTemplates(templates, accounts)};
}

export function TemplatesTab(): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const remote = useRemote(load);
  const {data, retry} = remote;
  const [query, setQuery] = useState('');
  const [opened, open] = useOpened<Template>();
  useEffect(() => navigation.addListener('focus', retry), [navigation, retry]);
  if (!data) {
    return <Pending {...remote} />;
  }
  const {templates, accounts, listed} = data;
  const edit = (draft: TemplateDraft) =>
    navigation.navigate('TemplateEditor', {draft, accounts});
  const adopt = <AdoptButton templates={templates} onChanged={retry} />;
  return (
    <>
      <RemoteList
        remote={remote}
        items={search(listed, query)}
        keyOf={({template}) => template.id}
        renderRow={item => (
          <TemplateRow
            listed={item}
            onOpen={() => edit(templateDraft(item.template))}
            onMenu={() => open(item.template)}
          />
        )}
        header={
          <>
            <Row>
              <Fill>
                <SearchBox label={t('common.search')} onChangeText={setQuery} />
              </Fill>
              <Button
                icon="plus"
                title={t('template.new')}
                onPress={() => edit(templateDraft())}
              />
            </Row>
            <UpgradeOffer
              templates={templates}
              accounts={accounts}
              onChanged={retry}
            />
          </>
        }
        empty={
          templates.length ? (
            <EmptyState icon="magnify" text={t('template.noMatch')} />
          ) : (
            <EmptyState
              icon="comment-question-outline"
              text={t('template.empty')}>
              {adopt}
            </EmptyState>
          )
        }
        footer={templates.length && !query ? adopt : undefined}
      />
      {opened && (
        <TemplateActions
          key={opened.key}
          template={opened.item}
          accounts={accounts}
          onEdit={edit}
          onChanged={retry}
        />
      )}
    </>
  );
}
