import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {CachesDirectoryPath, reset, root} from './nativeFs';

/** Runs the tests as each platform, on an empty disk. */
export function onPlatforms(tests) {
  afterAll(() => rmSync(root, {recursive: true}));
  describe.each(['ios', 'android'])('on %s', os => {
    beforeEach(() => {
      jest.resetAllMocks();
      Platform.OS = os;
      reset();
    });
    tests(os);
  });
}

/** Leaves a file where native libraries do, and gives its percent-encoded URI. */
export function cached(name, content) {
  const path = join(CachesDirectoryPath, name);
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}
