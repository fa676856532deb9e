import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { CLOCK_SPEEDS } from '../previewOptions';
import type {
  Movement,
  SimulatedAthlete,
} from '../simulation/SimulatedAthlete';
import { ControlCard, RadioGroup } from './controls';

const MAX_TICKS_PER_SECOND = 10;
const MAX_SKIP_DURATION_S = 43_200;
const SPEED_OPTIONS = CLOCK_SPEEDS.map(value => ({
  value,
  label: value === 0 ? 'Frozen' : `${value}×`,
}));
const MOVEMENT_OPTIONS: { value: Movement; label: string }[] = [
  { value: 'follow', label: 'Follow' },
  { value: 'leave', label: 'Leave' },
  { value: 'reverse', label: 'Reverse' },
  { value: 'stand', label: 'Stand' },
];

interface AthleteControlsProps {
  athlete: SimulatedAthlete;
  initialSpeed: number;
  onAdvanceTime: (durationS: number) => void;
}

export function AthleteControls({
  athlete,
  initialSpeed,
  onAdvanceTime,
}: AthleteControlsProps): ReactElement {
  const [speed, setSpeed] = useState(initialSpeed);
  const advanceTime = useEffectEvent(onAdvanceTime);

  useEffect(() => {
    if (speed === 0) {
      return undefined;
    }
    const ticksPerSecond = Math.min(speed, MAX_TICKS_PER_SECOND);
    const interval = setInterval(
      () => advanceTime(speed / ticksPerSecond),
      1000 / ticksPerSecond,
    );
    return () => clearInterval(interval);
  }, [speed]);

  return (
    <ControlCard title="Athlete" action={<SkipForm onSkip={onAdvanceTime} />}>
      <RadioGroup
        label="Clock speed"
        options={SPEED_OPTIONS}
        initialValue={initialSpeed}
        onChange={setSpeed}
      />
      <RadioGroup<Movement>
        label="Movement"
        options={MOVEMENT_OPTIONS}
        initialValue="follow"
        onChange={movement => (athlete.movement = movement)}
      />
    </ControlCard>
  );
}

function SkipForm({
  onSkip,
}: {
  onSkip: (durationS: number) => void;
}): ReactElement {
  return (
    <form
      className="row"
      onSubmit={event => {
        event.preventDefault();
        onSkip(Number(new FormData(event.currentTarget).get('durationS')));
      }}
    >
      <input
        type="number"
        name="durationS"
        aria-label="Seconds"
        defaultValue={60}
        min={1}
        max={MAX_SKIP_DURATION_S}
        required
      />
      s<button>Skip ahead</button>
    </form>
  );
}
