#!/bin/sh
# Writes DATABASE_URL and UPLOAD_DIRECTORY to a new directory under OUTPUT_DIRECTORY.
set -eu
umask 077

backup_directory="${1:?usage: backup.sh OUTPUT_DIRECTORY}/$(date -u +%Y%m%dT%H%M%SZ)"
partial_directory="$backup_directory.partial"
mkdir -p "$partial_directory"

# A photo is on disk before its row commits, so an archive made after the dump has its files.
pg_dump --format custom --file "$partial_directory/database.dump" "$DATABASE_URL"
# GNU tar exits with 1 if a file was added or removed while it ran.
tar --create --file "$partial_directory/uploads.tar" --directory "$UPLOAD_DIRECTORY" . || [ $? -eq 1 ]

mv "$partial_directory" "$backup_directory"
echo "$backup_directory"
