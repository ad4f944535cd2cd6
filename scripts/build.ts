import {buildPreview} from '~/preview/build';
import {buildCli} from '~/support/programs/buildCli';

// Builds what an installed package runs. It hangs on `prepare`, the one script
// that npm runs for both `npm pack` and a git URL. npm also runs that when a
// checkout installs its own packages, where nothing needs building.
const {env} = process;
const isSettingUpCheckout =
  ['ci', 'install'].includes(env.npm_command ?? '') &&
  env.npm_config_local_prefix === process.cwd() &&
  env.npm_config_global !== 'true';

if (!isSettingUpCheckout) {
  void Promise.all([buildCli('dist/cli.js'), buildPreview(process.cwd())]);
}
