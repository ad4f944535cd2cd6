#!/usr/bin/env bash
# Installs the command outside the checkout and uses it: globally from an
# `npm pack` tarball, and into a folder from a git URL.
#   scripts/test-install.sh [tarball] [git]
set -euo pipefail
cd "$(dirname "$0")/.."
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT
[ $# -gt 0 ] || set -- tarball git
export npm_config_prefer_offline=true npm_config_engine_strict=true npm_config_audit=false npm_config_loglevel=error

# Offers the checkout's SQLite binary as a prebuilt one, since each compilation takes two minutes.
prebuilt=$(node -p '`better-sqlite3-v${require("better-sqlite3/package.json").version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`')
tar -czf "$work/$prebuilt.tar.gz" -C node_modules/better-sqlite3 build/Release/better_sqlite3.node
export npm_config_better_sqlite3_local_prebuilds=$work

for way in "$@"; do
  folder=$work/$way
  case $way in
    tarball)
      mkdir "$folder"
      npm pack --pack-destination "$work" >/dev/null
      (cd "$folder" && npm install --global --prefix "$folder" "$work"/*.tgz)
      command=$folder/bin/bookkeeping-voucher
      ;;
    git)
      # A repository of the files as they stand, committed or not.
      git init -q --bare "$work/source.git"
      snapshot=(git --git-dir "$work/source.git" --work-tree . -c user.name=test -c user.email=test@example.com)
      "${snapshot[@]}" add -A
      "${snapshot[@]}" commit -qm snapshot --no-verify --no-gpg-sign
      mkdir "$folder"
      (cd "$folder" && echo '{}' >package.json && npm install "git+file://$work/source.git")
      command=$folder/node_modules/.bin/bookkeeping-voucher
      ;;
    *) echo "usage: $0 [tarball] [git]" >&2; exit 2 ;;
  esac
  npx tsx scripts/checkInstalled.ts "$command" "$folder"
  echo "Installed from $way: serve, admin and preview work."
done
