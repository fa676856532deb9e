import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_PATH = path.resolve('ios/Waylark.xcodeproj/project.pbxproj');
const SCHEME_DIRECTORY = 'ios/Waylark.xcodeproj/xcshareddata/xcschemes';
const SHARED_DIRECTORIES = ['ios/Shared', 'src/assets/fonts'];
const PHONE_CORE_SOURCE_PATHS = [
  path.resolve('ios/WatchCore/Sources/WatchCore/Services/DiskInbox.swift'),
  path.resolve('ios/WatchCore/Sources/WatchCore/Services/LinkTransport.swift'),
];
const SOURCE_PATTERN = /\.(swift|m|mm)$/;
const RESOURCE_PATTERN = /\.(xcassets|xcprivacy|ttf)$/;

function listPaths(directories: string[], pattern: RegExp): string[] {
  return directories.flatMap(directory =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(relativePath => pattern.test(relativePath))
      .map(relativePath => path.resolve(directory, relativePath)),
  );
}

/** Reads the text, because `XcodeProject.open` drops a dangling id with only a warning. */
function checkObjectIds(): void {
  const { objects = {} } = parse(readFileSync(PROJECT_PATH, 'utf8'));
  for (const id of Object.keys(objects)) {
    assert.match(id, /^[0-9A-F]{24}$/);
  }
  const schemePaths = listPaths([SCHEME_DIRECTORY], /\.xcscheme$/);
  for (const filePath of [PROJECT_PATH, ...schemePaths]) {
    const text = readFileSync(filePath, 'utf8');
    for (const [id] of text.matchAll(/\b[0-9A-F]{24}\b/g)) {
      assert.ok(id in objects, `${filePath} has the dangling id ${id}`);
    }
  }
}

/** Skips the files that the build and `pod install` create. */
function checkFilesExist(project: XcodeProject): void {
  const missingPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(file => file.props.sourceTree !== 'BUILT_PRODUCTS_DIR')
    .map(file => file.getRealPath())
    .filter(filePath => !filePath.includes('/Pods/') && !existsSync(filePath));
  assert.deepEqual(missingPaths, []);
}

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === name,
  );
  assert.ok(target && PBXNativeTarget.is(target), `No target is named ${name}`);
  return target;
}

/** A target builds the directory of its own name, `SHARED_DIRECTORIES` and `extraSourcePaths`. */
function checkTargetFiles(
  target: PBXNativeTarget,
  extraSourcePaths: string[],
): void {
  const directories = [`ios/${target.props.name}`, ...SHARED_DIRECTORIES];
  const expectations = [
    {
      phase: target.getSourcesBuildPhase(),
      paths: [...listPaths(directories, SOURCE_PATTERN), ...extraSourcePaths],
    },
    {
      phase: target.getResourcesBuildPhase(),
      paths: listPaths(directories, RESOURCE_PATTERN),
    },
  ];
  for (const { phase, paths } of expectations) {
    const actualPaths = phase.props.files.map(({ props: { fileRef } }) =>
      PBXFileReference.is(fileRef) ? fileRef.getRealPath() : null,
    );
    assert.deepEqual(actualPaths.sort(), paths.sort());
  }
}

checkObjectIds();

const xcodeProject = XcodeProject.open(PROJECT_PATH);
const phoneTarget = findTarget(xcodeProject, 'Waylark');
const watchTarget = findTarget(xcodeProject, 'WaylarkWatch');

checkFilesExist(xcodeProject);
checkTargetFiles(phoneTarget, PHONE_CORE_SOURCE_PATHS);
checkTargetFiles(watchTarget, []);
assert.ok(
  phoneTarget.getDependencyForTarget(watchTarget),
  'The Waylark target must depend on WaylarkWatch',
);
