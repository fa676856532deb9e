#!/bin/bash
# A build phase of both targets. Writes the macros that Xcode substitutes into the target's
# Info.plist, and fails the build when a setting is missing.
# Xcode sets SRCROOT, CONFIGURATION, TARGET_NAME and INFOPLIST_PREFIX_HEADER.
set -euo pipefail

repository_directory="$SRCROOT/.."

fail_build() {
  echo "error: $1" >&2
  exit 1
}

read_local_setting() {
  local setting_name=$1 settings_path="$repository_directory/.env"
  if [[ -f $settings_path ]]; then
    sed -n "s/^ *$setting_name *=//p" "$settings_path" | tail -n 1 | tr -d '[:space:]'
  fi
}

print_version_macros() {
  local version version_pattern='^([0-9]+)\.([0-9]{1,2})\.([0-9]{1,2})$'
  # Node is not on the PATH of a build that starts in Xcode.
  version=$(sed -n 's/^  "version": "\(.*\)".*/\1/p' "$repository_directory/package.json")
  [[ $version =~ $version_pattern ]] ||
    fail_build "package.json version \"$version\" must be MAJOR.MINOR.PATCH, with MINOR and PATCH below 100."
  echo "#define WAYLARK_VERSION $version"
  echo "#define WAYLARK_BUILD_NUMBER $((BASH_REMATCH[1] * 10000 + BASH_REMATCH[2] * 100 + BASH_REMATCH[3]))"
}

# Without a key, the Maps SDK crashes the app when the first map opens.
print_maps_key_macro() {
  local api_key=${GOOGLE_MAPS_API_KEY:-$(read_local_setting GOOGLE_MAPS_API_KEY)}
  [[ $api_key =~ ^[A-Za-z0-9_-]+$ ]] ||
    fail_build "GOOGLE_MAPS_API_KEY is missing or malformed. Copy .env.example to .env and add the key, without quotes."
  echo "#define WAYLARK_MAPS_API_KEY $api_key"
}

if [[ $CONFIGURATION == Release && -z ${WAYLARK_DEVELOPMENT_TEAM:-} ]]; then
  fail_build "A release build needs the environment variable WAYLARK_DEVELOPMENT_TEAM. See docs/ios.md."
fi

mkdir -p "$(dirname "$INFOPLIST_PREFIX_HEADER")"
print_version_macros >"$INFOPLIST_PREFIX_HEADER"
if [[ $TARGET_NAME == Waylark ]]; then
  print_maps_key_macro >>"$INFOPLIST_PREFIX_HEADER"
fi
