import type {
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';

/** Grants every permission that is not in `deniedNames`. */
export class FakePermissions<Name extends string> implements Permissions<Name> {
  readonly deniedNames = new Set<Name>();
  readonly requestedNames: Name[] = [];
  settingsOpenCount = 0;

  checkPermission(name: Name): Promise<PermissionStatus> {
    return Promise.resolve(this.deniedNames.has(name) ? 'denied' : 'granted');
  }

  requestPermission(name: Name) {
    this.requestedNames.push(name);
    return this.checkPermission(name);
  }

  openSystemSettings() {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }
}
