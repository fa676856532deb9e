import type { ReactElement } from 'react';
import type { FakePermissions } from '../../test/fakes/FakePermissions';
import type { SqlJsStorage } from '../../test/fakes/SqlJsStorage';
import type { DataSetName } from '../previewOptions';
import type { Devices } from '../services/createDevices';
import type { SimulatedAthlete } from '../simulation/SimulatedAthlete';
import { ControlCard, Switch } from './controls';

const NEWER_PROTOCOL_CHUNK = 'waylark/999 ';

interface PhoneControlsProps {
  devices: Devices;
  onRestart: () => void;
}

export function PhoneControls({
  devices: { phone, channel },
  onRestart,
}: PhoneControlsProps): ReactElement {
  return (
    <ControlCard
      title="Phone"
      action={<button onClick={onRestart}>Restart phone</button>}
    >
      <Switch
        label="Link"
        isInitiallyOn
        onChange={isOn => channel.setStatus(isOn ? 'connected' : 'outOfRange')}
      />
      <Switch
        label="Network"
        isInitiallyOn
        onChange={isOn => phone.networkStatus.setConnected(isOn)}
      />
      <PermissionSwitch
        label="Phone location"
        permissions={phone.permissions}
        name="location"
      />
      <StorageSwitch label="Phone storage full" storage={phone.storage} />
      <Switch
        label="Phone data locked"
        onChange={isOn => (phone.isDatabaseLocked = isOn)}
      />
    </ControlCard>
  );
}

interface WatchControlsProps {
  watch: Devices['watch'];
  athlete: SimulatedAthlete;
  onRestart: () => void;
}

export function WatchControls({
  watch,
  athlete,
  onRestart,
}: WatchControlsProps): ReactElement {
  const { permissions, display, workoutService, storage } = watch;
  return (
    <ControlCard
      title="Watch"
      action={<button onClick={onRestart}>Restart watch</button>}
    >
      <PermissionSwitch
        label="Watch location"
        permissions={permissions}
        name="location"
      />
      <Switch
        label="GPS signal"
        isInitiallyOn
        onChange={isOn =>
          (athlete.missingSignals = new Set(isOn ? [] : ['location']))
        }
      />
      <PermissionSwitch
        label="Heart rate"
        permissions={permissions}
        name="heartRate"
      />
      <Switch label="Always-on display" onChange={display.setAmbient} />
      <PermissionSwitch
        label="Notifications"
        permissions={permissions}
        name="notifications"
      />
      <StorageSwitch label="Watch storage full" storage={storage} />
      <Switch
        label="Battery Saver"
        onChange={isOn => (workoutService.hasBatterySaver = isOn)}
      />
      <Switch
        label="Watch data locked"
        onChange={isOn => (watch.isDatabaseLocked = isOn)}
      />
      <button
        onClick={() => watch.transport.receiveChunk(NEWER_PROTOCOL_CHUNK)}
      >
        Newer phone app
      </button>
    </ControlCard>
  );
}

export function DataControls(): ReactElement {
  return (
    <ControlCard
      title="Reset data"
      action={
        <>
          <button onClick={() => reloadWithData('sample')}>Sample</button>
          <button onClick={() => reloadWithData('empty')}>Empty</button>
        </>
      }
    />
  );
}

function reloadWithData(dataSetName: DataSetName): void {
  const url = new URL(window.location.href);
  url.searchParams.set('data', dataSetName);
  window.location.replace(url);
}

interface PermissionSwitchProps<Name extends string> {
  label: string;
  permissions: FakePermissions<Name>;
  name: Name;
}

function PermissionSwitch<Name extends string>({
  label,
  permissions: { deniedNames },
  name,
}: PermissionSwitchProps<Name>): ReactElement {
  return (
    <Switch
      label={label}
      isInitiallyOn
      onChange={isOn =>
        isOn ? deniedNames.delete(name) : deniedNames.add(name)
      }
    />
  );
}

/** Fails every write, because small rows still fit in the free pages of a full database. */
function StorageSwitch({
  label,
  storage,
}: {
  label: string;
  storage: SqlJsStorage;
}): ReactElement {
  return (
    <Switch
      label={label}
      onChange={isOn => {
        storage.writeError = isOn
          ? new Error('database or disk is full')
          : null;
      }}
    />
  );
}
