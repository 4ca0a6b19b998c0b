#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL server.
set -euo pipefail
bin=$(pg_config --bindir)
dir=$(mktemp -d /tmp/scheduling-pg.XXXXXX)
port=$(node -e "const s=require('net').createServer().listen(0,'127.0.0.1',()=>{console.log(String(s.address().port));s.close()})")
owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then chown postgres "$dir"; owner=(runuser -u postgres --); fi
pg() { (cd "$dir" && "${owner[@]}" "$bin/$1" -D "$dir/data" "${@:2}" >/dev/null); }
trap 'pg pg_ctl -m immediate stop; rm -rf "$dir"' EXIT
pg initdb -U postgres -A trust -E UTF8 --no-locale --no-sync
pg pg_ctl -w -l "$dir/log" -o "-p $port -k $dir -h 127.0.0.1" start
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
