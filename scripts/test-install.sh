#!/usr/bin/env bash
# Installs the command outside the checkout and uses it: from an `npm pack`
# tarball, and from this repository's git URL (so, the last commit).
#   scripts/test-install.sh [tarball] [git]
set -euo pipefail
cd "$(dirname "$0")/.."
root=$PWD
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT
[ $# -gt 0 ] || set -- tarball git

for way in "$@"; do
  case $way in
    tarball)
      npm pack --pack-destination "$work" --loglevel error >/dev/null
      source=$(echo "$work"/*.tgz)
      ;;
    git) source="git+file://$root#$(git rev-parse HEAD)" ;;
    *) echo "usage: $0 [tarball] [git]" >&2; exit 2 ;;
  esac
  mkdir "$work/$way"
  (cd "$work/$way" && echo '{}' >package.json && npm install --prefer-offline --engine-strict "$source")
  npx tsx scripts/checkInstalled.ts "$work/$way/node_modules/.bin/bookkeeping-voucher" "$work/$way"
  echo "Installed from $way: serve, admin and preview work."
done
