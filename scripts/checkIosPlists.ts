import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';

function createListSchema(...requiredItems: string[]): z.ZodType {
  return z
    .array(z.string())
    .refine(
      items => requiredItems.every(item => items.includes(item)),
      `Must include ${requiredItems.join(', ')}`,
    );
}

function checkPlist(plistPath: string, shape: z.ZodRawShape): void {
  const content: unknown = plist.parse(readFileSync(plistPath, 'utf8'));
  const { error } = z.object(shape).safeParse(content);
  if (error) {
    assert.fail(`${plistPath}\n${z.prettifyError(error)}`);
  }
}

const purposeSchema = z.string().min(1);
const fontFileNames = readdirSync('src/assets/fonts').filter(fileName =>
  fileName.endsWith('.ttf'),
);

// ios/scripts/write-plist-header.sh defines the WAYLARK_ macros.
const commonInfoShape = {
  CFBundleShortVersionString: z.literal('WAYLARK_VERSION'),
  CFBundleVersion: z.literal('WAYLARK_BUILD_NUMBER'),
  NSHealthShareUsageDescription: purposeSchema,
  NSHealthUpdateUsageDescription: purposeSchema,
  NSLocationWhenInUseUsageDescription: purposeSchema,
  UIAppFonts: createListSchema(...fontFileNames),
};

const sceneSchema = z.object({
  UISceneDelegateClassName: z.literal('$(PRODUCT_MODULE_NAME).SceneDelegate'),
});

checkPlist('ios/Waylark/Info.plist', {
  ...commonInfoShape,
  GoogleMapsApiKey: z.literal('WAYLARK_MAPS_API_KEY'),
  // JavaScript moves an incoming file, so it must be a copy and never the user's original.
  LSSupportsOpeningDocumentsInPlace: z.literal(false),
  // App Store Connect asks for these, because linked libraries reference the APIs.
  NSLocationAlwaysAndWhenInUseUsageDescription: purposeSchema,
  NSPhotoLibraryUsageDescription: purposeSchema,
  UIApplicationSceneManifest: z.object({
    UISceneConfigurations: z.object({
      UIWindowSceneSessionRoleApplication: z.tuple([sceneSchema]),
    }),
  }),
  // React Native's StatusBar fails with any other value.
  UIViewControllerBasedStatusBarAppearance: z.literal(false),
});

checkPlist('ios/WaylarkWatch/WaylarkWatch-Info.plist', {
  ...commonInfoShape,
  UIBackgroundModes: createListSchema('location'),
  WKApplication: z.literal(true),
  WKBackgroundModes: createListSchema('workout-processing'),
  WKCompanionAppBundleIdentifier: z.literal('com.waylark'),
});

checkPlist('ios/WaylarkWatch/WaylarkWatch.entitlements', {
  'com.apple.developer.healthkit': z.literal(true),
});
