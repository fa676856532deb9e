import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';

export function selectSessionScreen({
  state,
  isRecovered,
}: SessionSnapshot): 'navigate' | 'recovery' | 'summary' {
  if (state.recording.status === 'completed') {
    return 'summary';
  }
  return isRecovered ? 'recovery' : 'navigate';
}
