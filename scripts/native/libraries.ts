import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

/** The npm packages that a bundle's source files come from. */
export function packagesIn(sources: readonly string[]): Set<string> {
  const names = sources.map(
    file =>
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(
        file.replaceAll('\\', '/'),
      )?.[1],
  );
  return new Set(names.filter((name): name is string => !!name));
}

/** For either platform. React Native itself is not linked as a library. */
export const hasNativeCode = (folder: string): boolean =>
  existsSync(folder) &&
  !folder.endsWith('/react-native') &&
  (readdirSync(folder).some(file => file.endsWith('.podspec')) ||
    ['build.gradle', 'build.gradle.kts'].some(file =>
      existsSync(join(folder, 'android', file)),
    ));
