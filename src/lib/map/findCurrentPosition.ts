import type { LatLng } from '../../domain/geometry/types';
import type { PhoneRuntime } from '../phoneRuntime';

interface PositionRequest {
  /** Allows the system's permission prompt. */
  canPrompt: boolean;
  /** Called once the permission is known, which can be many seconds before the position. */
  onDenialChange: (isDenied: boolean) => void;
}

type PositionResult =
  { status: 'found'; position: LatLng } | { status: 'notPermitted' | 'failed' };

export async function findCurrentPosition(
  { permissions, locationSource, diagnostics }: PhoneRuntime,
  { canPrompt, onDenialChange }: PositionRequest,
): Promise<PositionResult> {
  try {
    const permission = await (canPrompt
      ? permissions.requestPermission('location')
      : permissions.checkPermission('location'));
    // A check on Android reports a denied permission as `requestable`, so that status changes nothing.
    if (permission !== 'requestable') {
      onDenialChange(permission === 'denied');
    }
    return permission === 'granted'
      ? { status: 'found', position: await locationSource.getCurrentPosition() }
      : { status: 'notPermitted' };
  } catch (error) {
    diagnostics.logEvent('Location request failed', error);
    return { status: 'failed' };
  }
}
