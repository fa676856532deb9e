#!/usr/bin/env bash
# Builds the release JavaScript bundles of the three React Native apps into build/.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

build_bundle() {
  local app_name=$1 platform=$2 entry_file=$3
  local output_directory="build/$app_name"
  local bundle_path="$output_directory/index.bundle"

  rm -rf "$output_directory"
  mkdir -p "$output_directory"
  npx react-native bundle --dev false --platform "$platform" --entry-file "$entry_file" \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" --assets-dest "$output_directory"

  # The Linux binary is built for x86-64 only.
  if "$hermesc" -version >/dev/null 2>&1; then
    "$hermesc" -O -w -emit-binary -out "$bundle_path.hbc" "$bundle_path"
  else
    echo "Skipped the Hermes compilation of $app_name: $hermesc does not run on $(uname -sm)."
  fi
}

build_bundle android android index.js
build_bundle ios ios index.js
build_bundle wear android index.wear.js

npx tsx scripts/checkWearBundle.ts build/wear/index.bundle.map
