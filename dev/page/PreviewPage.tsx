import { useState, type ReactElement } from 'react';
import { App } from '../../App';
import { WatchRuntimeHost } from '../../src/lib/WatchRuntimeHost';
import { WatchApp } from '../../WatchApp';
import type { PreviewOptions } from '../previewOptions';
import type { Devices } from '../services/createDevices';
import { SimulatedAthlete } from '../simulation/SimulatedAthlete';
import { AthleteControls } from './AthleteControls';
import { DataControls, PhoneControls, WatchControls } from './DeviceControls';
import { HapticsList } from './HapticsList';
import { PhoneFrame } from './PhoneFrame';
import { useEscapeAsBack } from './useEscapeAsBack';
import { WatchFrame } from './WatchFrame';

interface PreviewPageProps {
  devices: Devices;
  options: PreviewOptions;
}

export function PreviewPage({
  devices,
  options,
}: PreviewPageProps): ReactElement {
  const { phone, watch } = devices;
  const [athlete] = useState(() => new SimulatedAthlete(watch));
  const [phoneLaunchCount, setPhoneLaunchCount] = useState(1);
  const [watchHost, setWatchHost] = useState<WatchRuntimeHost | null>(() =>
    WatchRuntimeHost.start(watch),
  );
  useEscapeAsBack(devices);

  function advanceTime(durationS: number): void {
    const startup = watchHost?.getStartup();
    const recorder =
      startup?.status === 'ready' ? startup.runtime.recorder : null;
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      athlete.advanceStep(recorder && recorder.getSnapshot());
    }
  }

  async function restartWatch(): Promise<void> {
    if (watchHost !== null) {
      setWatchHost(null);
      await watchHost.stopRuntime();
      setWatchHost(WatchRuntimeHost.start(watch));
    }
  }

  return (
    <main>
      <PhoneFrame width={options.phone} textPercent={options.text}>
        <App key={phoneLaunchCount} services={phone} />
      </PhoneFrame>
      <div className="column">
        <WatchFrame
          size={options.watch}
          onSwipeBack={() => watch.backButton.pressBack()}
        >
          {watchHost && <WatchApp host={watchHost} />}
        </WatchFrame>
        <p className="hint">Scroll for more pages. Swipe right to go back.</p>
        <HapticsList watch={watch} />
        <p className="hint">
          Esc is the back button. The map covers part of San Francisco. Map data
          © OpenStreetMap contributors (ODbL).
        </p>
      </div>
      <section aria-label="Controls" className="column">
        <header>
          <h1>Waylark</h1>
          <p>
            Send a route from the phone and start it on the watch. A simulated
            athlete follows it.
          </p>
        </header>
        <AthleteControls
          athlete={athlete}
          initialSpeed={options.speed}
          onAdvanceTime={advanceTime}
        />
        <PhoneControls
          devices={devices}
          onRestart={() => setPhoneLaunchCount(phoneLaunchCount + 1)}
        />
        <WatchControls
          watch={watch}
          athlete={athlete}
          onRestart={() => void restartWatch()}
        />
        <DataControls />
      </section>
    </main>
  );
}
