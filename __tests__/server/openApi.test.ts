import committed from '~/docs/openapi.json';
import {describeApi} from '~/server/http/openApi';
import {API_STATUS} from '@/domain/api/errors';
import {en} from '@/i18n/api';

test('docs/openapi.json is current (npm run openapi)', async () => {
  expect(committed).toEqual(await describeApi());
});

test("the app can word every one of the server's refusals", () => {
  const worded = Object.keys(en.problem).map(name => `api.${name}`);
  expect(worded).toEqual(expect.arrayContaining(Object.keys(API_STATUS)));
  expect(en.problem.codeUnknown).toBe('Code not recognised');
});
