// `npm install -g git+URL` passes -g on to the install that prepares the clone.
// That one then fetches nothing to build with, and leaves a link to the clone,
// which npm deletes. It is so for any package with a `prepare` script.
const {env} = process;

if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true') {
  console.error(`npm cannot build a package from a git URL with -g. Use two steps:
  npm pack git+URL
  npm install -g ./bookkeeping-voucher-${env.npm_package_version}.tgz`);
  process.exit(1);
}
