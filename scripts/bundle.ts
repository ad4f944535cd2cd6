/** Everything about the native apps that can be checked without Xcode or the Android SDK. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies, devDependencies} from '~/package.json';
import {HERMESC, RELEASE_FLAGS} from '~/support/programs/hermesc';
import {gapsIn} from './native/hermesGaps';
import {hasNativeCode, packagesIn} from './native/libraries';

const PLATFORMS = ['ios', 'android'] as const;
const OUT = 'dist/native';

const run = (file: string, args: string[]): string =>
  execFileSync(file, args, {encoding: 'utf8', maxBuffer: 2 ** 28});

const reactNative = (command: string, options: Record<string, string> = {}) =>
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);

/** Both of package.json's lists, and whatever they bring into the bundles. */
const shipped = new Set(Object.keys({...dependencies, ...devDependencies}));

function unlinkedLibraries(): string[] {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const native = [...shipped].filter(name =>
    hasNativeCode(`node_modules/${name}`),
  );
  console.log(`${native.length} native libraries`);
  return native.flatMap(name =>
    PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
      platform => `${name} is not linked on ${platform}`,
    ),
  );
}

function build(platform: string): string[] {
  const folder = join(OUT, platform);
  const [bundle, map, bytecode] = ['index.js', 'index.map', 'index.hbc'].map(
    name => join(folder, name),
  );
  mkdirSync(folder, {recursive: true});
  reactNative('codegen', {platform, outputPath: join(folder, 'codegen')});
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': map,
    'assets-dest': folder,
  });
  run(HERMESC, [...RELEASE_FLAGS, '-out', bytecode, bundle]);
  console.log(
    `${bytecode}: ${(statSync(bytecode).size / 2 ** 20).toFixed(1)} MB`,
  );
  const sourceMap = JSON.parse(readFileSync(map, 'utf8'));
  packagesIn(sourceMap.sources).forEach(name => shipped.add(name));
  return gapsIn(readFileSync(bundle, 'utf8'), sourceMap);
}

rmSync(OUT, {recursive: true, force: true});
const faults = new Set([...PLATFORMS.flatMap(build), ...unlinkedLibraries()]);
faults.forEach(fault => console.error(fault));
process.exitCode = faults.size > 0 ? 1 : 0;
