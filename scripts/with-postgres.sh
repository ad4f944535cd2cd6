#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL cluster
# on a free loopback port:   scripts/with-postgres.sh npx jest __tests__/server
set -euo pipefail
[ $# -gt 0 ] || { echo "usage: $0 COMMAND..." >&2; exit 2; }

# Debian keeps the server's programs off the PATH.
initdb=$(command -v initdb || ls /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -1 || true)
[ -n "$initdb" ] || { echo 'PostgreSQL is not installed (apt-get install postgresql).' >&2; exit 1; }
bin=$(dirname "$initdb")
folder=$(mktemp -d)

# PostgreSQL refuses to run as root.
owner=(env)
if [ "$(id -u)" = 0 ]; then
  owner=(runuser -u postgres --)
fi
pg() { (cd "$folder" && "${owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'pg pg_ctl stop -m immediate 2>/dev/null || true; rm -rf "$folder"' EXIT
trap 'exit 130' INT TERM

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { process.stdout.write(`${s.address().port}`); s.close(); })')
echo "$password" >"$folder/password"
[ "$(id -u)" != 0 ] || chown -R postgres "$folder"

pg initdb -U test --pwfile "$folder/password" -A scram-sha-256 -E UTF8 --no-locale --no-sync
pg pg_ctl start -w -l "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder" || { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://test:$password@127.0.0.1:$port/postgres" "$@"
