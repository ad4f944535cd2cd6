/** Everything about the native apps that can be checked without Xcode or the Android SDK. */
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {devDependencies} from '~/package.json';
import {HERMESC, RELEASE_FLAGS} from '~/support/programs/hermesc';
import {gapsIn} from './native/hermesGaps';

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

function unlinkedLibraries(): string[] {
  const {dependencies} = JSON.parse(reactNative('config'));
  const native = Object.keys(devDependencies).filter(name =>
    ['build.gradle', 'build.gradle.kts'].some(file =>
      existsSync(`node_modules/${name}/android/${file}`),
    ),
  );
  console.log(`${native.length} native libraries`);
  return native.flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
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
  return gapsIn(
    readFileSync(bundle, 'utf8'),
    JSON.parse(readFileSync(map, 'utf8')),
  );
}

rmSync(OUT, {recursive: true, force: true});
const faults = new Set([...unlinkedLibraries(), ...PLATFORMS.flatMap(build)]);
faults.forEach(fault => console.error(fault));
process.exitCode = faults.size > 0 ? 1 : 0;
