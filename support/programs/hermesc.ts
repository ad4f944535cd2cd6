import {join} from 'node:path';

export const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', win32: 'win64-bin'}[process.platform as string] ??
    'linux64-bin',
  'hermesc',
);

/** As React Native's release builds call it. */
export const RELEASE_FLAGS = ['-O', '-w', '-emit-binary'];
