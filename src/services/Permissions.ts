export type PhonePermissionName = 'location';
export type WatchPermissionName = 'location' | 'heartRate' | 'notifications';

/** `requestable` means not granted, and that a request may still show the system prompt. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions<Name extends string> {
  checkPermission(name: Name): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it. Never resolves with `requestable`. */
  requestPermission(name: Name): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
