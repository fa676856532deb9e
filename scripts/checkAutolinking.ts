import assert from 'node:assert/strict';
import { readAutolinkingConfig } from './readAutolinkingConfig';

// The CLI omits, without an error, a library that it cannot resolve or configure.
const EXPECTED_PHONE_LIBRARY_NAMES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-geolocation-service',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-maps',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-svg',
];
const EXPECTED_WEAR_LIBRARY_NAMES = [
  'react-native-get-random-values',
  'react-native-sqlite-storage',
  'react-native-svg',
];

const phoneConfig = readAutolinkingConfig('.');
const wearConfig = readAutolinkingConfig('wear');

assert.deepEqual(phoneConfig.libraryNames, EXPECTED_PHONE_LIBRARY_NAMES);
assert.deepEqual(wearConfig.libraryNames, EXPECTED_WEAR_LIBRARY_NAMES);
assert.equal(wearConfig.applicationId, phoneConfig.applicationId);
