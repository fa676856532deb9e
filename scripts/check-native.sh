#!/usr/bin/env bash
# Checks the native projects as far as possible without a platform SDK. Needs ktlint and xmllint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

codegen_directory=build/codegen

read_codegen_setting() {
  local package_directory=$1 setting_name=$2
  node --print "require('./$package_directory/package.json').codegenConfig.$setting_name"
}

# Runs the two codegen steps of a native build on the specs that a package.json names.
generate_specs() {
  local app_name=$1 platform=$2 package_directory=$3
  local output_directory="$codegen_directory/$app_name"

  mkdir -p "$output_directory"
  node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js --platform "$platform" \
    "$output_directory/schema.json" "$package_directory/$(read_codegen_setting "$package_directory" jsSrcsDir)"
  node node_modules/react-native/scripts/generate-specs-cli.js --platform "$platform" \
    --schemaPath "$output_directory/schema.json" --outputDir "$output_directory" \
    --libraryName "$(read_codegen_setting "$package_directory" name)" \
    --javaPackageName "$(read_codegen_setting "$package_directory" android.javaPackageName)"
}

# An unregistered module fails only at run time. The watch's codegen output covers every spec.
check_module_registration() {
  local spec_path spec_name
  for spec_path in "$codegen_directory"/wear/java/com/waylark/specs/*.java; do
    spec_name=$(basename "$spec_path" .java)
    if ! grep -rqF "TurboModulePackage($spec_name.NAME" android/app/src wear/app/src; then
      echo "No MainApplication.kt registers $spec_name." >&2
      exit 1
    fi
  done
}

# Objective-C only warns about a missing protocol method, and the app crashes when JavaScript calls it.
check_ios_module_methods() {
  local method_start
  grep -oE '^- \(void\)[A-Za-z]+:' "$codegen_directory/ios/WaylarkSpec/WaylarkSpec.h" | grep -vF ')emit' |
    while IFS= read -r method_start; do
      if ! grep -qF -- "$method_start" ios/Waylark/*.mm; then
        echo "No module in ios/Waylark implements \"$method_start\"." >&2
        exit 1
      fi
    done
}

echo "Checking codegen"
rm -rf "$codegen_directory"
generate_specs android android .
generate_specs ios ios .
generate_specs wear android wear
check_module_registration
check_ios_module_methods

echo "Checking autolinking"
npx tsx scripts/checkAutolinking.ts

echo "Checking Kotlin syntax and style"
ktlint '{android,wear}/*/src/**/*.kt'

echo "Checking XML syntax"
find android/*/src wear/*/src -name '*.xml' -exec xmllint --noout {} +
xmllint --noout ios/Waylark*/*.{plist,xcprivacy,entitlements} ios/Waylark.xcodeproj/xcshareddata/xcschemes/*

echo "Checking the Xcode project"
npx tsx scripts/checkXcodeProject.ts
npx tsx scripts/checkIosPlists.ts
