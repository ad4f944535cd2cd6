import {build} from 'esbuild';

/** The command as one file. Packages stay outside it, and come from `dependencies`. */
export async function buildCli(outfile: string): Promise<void> {
  await build({
    entryPoints: ['cli/main.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: {js: '#!/usr/bin/env node'},
    logLevel: 'warning',
  });
}
