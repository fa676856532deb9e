#!/usr/bin/env bash
# Tests ios/WatchCore, then checks the syntax of the Swift that needs Apple's SDK and the format
# of all of it. Arguments go to `swift test`, for example `--filter SyncTests`.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v swift >/dev/null; then
  echo 'swift is not on PATH. Swift 6.0 or later is required.' >&2
  exit 1
fi

swift test --package-path ios/WatchCore --disable-swift-testing "$@"

# macOS has bash 3.2, which lacks mapfile.
swift_files=()
while IFS= read -r swift_file; do
  swift_files+=("$swift_file")
done <<<"$(find ios \( -name .build -o -name build -o -name Pods \) -prune -o -name '*.swift' -print)"

for swift_file in "${swift_files[@]}"; do
  [[ $swift_file == ios/WatchCore/* ]] || swiftc -parse "$swift_file"
done

swift format lint --strict "${swift_files[@]}"
