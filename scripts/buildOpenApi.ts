import {writeFile} from 'node:fs/promises';
import {describeApi} from '~/server/http/openApi';

void describeApi().then(document =>
  writeFile('docs/openapi.json', `${JSON.stringify(document, null, 1)}\n`),
);
