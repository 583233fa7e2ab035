#!/bin/sh
# Restores a backup to DATABASE_URL and UPLOAD_DIRECTORY.
# If the database already has the tables, it fails and changes nothing.
set -eu

backup_directory="${1:?usage: restore.sh BACKUP_DIRECTORY}"

# A damaged archive must fail before the database is written.
tar --list --file "$backup_directory/uploads.tar" > /dev/null
pg_restore --single-transaction --no-owner --dbname "$DATABASE_URL" "$backup_directory/database.dump"
mkdir -p "$UPLOAD_DIRECTORY"
tar --extract --file "$backup_directory/uploads.tar" --directory "$UPLOAD_DIRECTORY"
# A dump has no planner statistics.
psql --quiet --command ANALYZE "$DATABASE_URL"
