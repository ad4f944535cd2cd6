import {randomUUID} from 'node:crypto';
import {defaultAccountId} from '@/domain/chart/defaultChart';

export * from '~/support/books/serverSamples';

export const samplePublication = (changes = {}) => ({
  id: randomUUID(),
  baseVersion: 0,
  accountId: defaultAccountId('725'),
  name: '会議',
  questions: [
    {prompt: '場所', kind: 'text', choices: []},
    {prompt: '関係', kind: 'choice', choices: ['得意先', '社内']},
  ],
  pattern: '{1}({2})',
  ...changes,
});

export const sampleAccount = (changes = {}) => ({
  id: randomUUID(),
  code: '790',
  name: '試食費',
  reading: 'ししょくひ',
  englishName: '',
  category: 'expense',
  role: 'other',
  defaultTax: 'reduced8',
  hidden: false,
  ...changes,
});
