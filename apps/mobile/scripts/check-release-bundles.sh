#!/usr/bin/env bash
# Builds both release bundles, compiles them with Hermes, and fails if one has a module from dev/.
set -euo pipefail
cd -P "$(dirname "$0")/.."

# The bundles are never run, so any HTTPS origin will do.
export API_URL=https://api.example.com

[[ $OSTYPE == darwin* ]] && hermes_host=osx || hermes_host=linux64
hermesc=../../node_modules/hermes-compiler/hermesc/$hermes_host-bin/hermesc
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

for platform in ios android; do
  bundle=$output_directory/$platform.js
  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory"

  module_paths=$(node --print 'JSON.parse(fs.readFileSync(0)).sources.join("\n")' <"$bundle.map")
  if grep --fixed-strings "$PWD/dev/" <<<"$module_paths"; then
    echo "The $platform release bundle contains the development modules above." >&2
    exit 1
  fi

  "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle"
  echo "$platform: $(($(wc -c <"$bundle") / 1024)) KiB of JavaScript," \
    "$(($(wc -c <"$bundle.hbc") / 1024)) KiB of Hermes bytecode"
done
