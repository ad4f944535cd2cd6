import {readdirSync, readFileSync} from 'node:fs';
import * as areas from '@/i18n/areas';

const flat = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) =>
        flat(inner, `${key}.${name}`),
      );

/** Every text of a language, by its key. */
export const textsIn = language =>
  Object.fromEntries(
    Object.entries(areas).flatMap(([name, area]) => flat(area[language], name)),
  );

export const AREAS = Object.keys(areas);

/** The app's and the server's code, without the wording. */
export const source = ['src', 'server']
  .flatMap(folder =>
    readdirSync(folder, {recursive: true}).map(name => `${folder}/${name}`),
  )
  .filter(path => /\.tsx?$/.test(path) && !/^src.i18n/.test(path))
  .map(path => readFileSync(path, 'utf8'))
  .join('\n');
