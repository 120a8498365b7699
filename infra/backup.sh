#!/bin/sh
# Writes a backup of the database at DATABASE_URL without any ciphertext.
set -eu
backup_file=${1:?usage: DATABASE_URL=... backup.sh BACKUP_FILE}
umask 077

# The last four tables reference `ciphertexts`, so their rows cannot be restored without it.
pg_dump --dbname="${DATABASE_URL:?}" --format=custom --file="$backup_file" \
  --exclude-table-data=ciphertexts \
  --exclude-table-data=files \
  --exclude-table-data=file_chunks \
  --exclude-table-data=email_codes \
  --exclude-table-data=recipient_tokens
