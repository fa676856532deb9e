import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  checkSensorAccess,
  requestSensorAccess,
  type SensorAccess,
} from '../../lib/recording/sensorAccess';
import { useIsForeground } from './useIsForeground';
import { useWatchRuntime } from './useWatchRuntime';

/**
 * Requests the permissions once, and checks them again on each return from the system settings.
 * Null until the prompts are answered.
 */
export function useSensorAccess(): SensorAccess | null {
  const { permissions } = useWatchRuntime();
  const { showBoundary } = useErrorBoundary();
  const isForeground = useIsForeground();
  const requestRef = useRef<Promise<void>>(null);
  const [access, setAccess] = useState<SensorAccess | null>(null);

  useEffect(() => {
    if (isForeground) {
      requestRef.current ??= requestSensorAccess(permissions);
      requestRef.current
        .then(() => checkSensorAccess(permissions))
        .then(setAccess, showBoundary);
    }
  }, [isForeground, permissions, showBoundary]);

  return access;
}
