import path from 'node:path';

/** Builds the page into dist/preview. Needs a checkout, with its development packages. */
export async function buildPreview(root: string): Promise<void> {
  const {build} = await import('vite');
  await build({configFile: path.join(root, 'preview/vite.config.mts')});
}
