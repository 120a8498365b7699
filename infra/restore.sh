#!/bin/sh
# Restores a backup into the empty database at DATABASE_URL.
set -eu
backup_file=${1:?usage: DATABASE_URL=... restore.sh BACKUP_FILE}

pg_restore --dbname="${DATABASE_URL:?}" --single-transaction --no-owner --no-privileges "$backup_file"
psql --dbname="$DATABASE_URL" --quiet --set=ON_ERROR_STOP=1 --file="$(dirname "$0")/after-restore.sql"
