import type { GuidanceEvent } from './types';

const PATTERNS_BY_URGENCY = [
  'finish',
  'offRoute',
  'wrongWay',
  'turnLeft',
  'turnRight',
  'checkpoint',
  'marker',
  'onRoute',
] as const;

type GuidancePattern = (typeof PATTERNS_BY_URGENCY)[number];

function getEventPattern(event: GuidanceEvent): GuidancePattern {
  if (event.type !== 'turn') {
    return event.type;
  }
  return event.turns[0].side === 'left' ? 'turnLeft' : 'turnRight';
}

/** A new vibration cancels the running one, so the events of one fix give their most urgent pattern. */
export function selectHapticPattern(
  events: readonly GuidanceEvent[],
): GuidancePattern | null {
  const patterns = events.map(getEventPattern);
  return (
    PATTERNS_BY_URGENCY.find(pattern => patterns.includes(pattern)) ?? null
  );
}
