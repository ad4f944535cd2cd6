import {build} from 'esbuild';
import {dependencies} from '~/package.json';

/** The command as one file, with all that it imports beyond `dependencies`. */
export async function buildCli(outfile: string): Promise<void> {
  await build({
    entryPoints: ['cli/main.ts'],
    outfile,
    bundle: true,
    // Only a checkout loads Vite; a package holds the built app.
    external: [...Object.keys(dependencies), 'vite'],
    platform: 'node',
    target: 'node20',
    banner: {js: '#!/usr/bin/env node'},
    logLevel: 'warning',
  });
}
