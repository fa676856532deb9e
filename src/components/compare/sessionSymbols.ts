import type { ComparedSession } from '../../domain/sessions/comparison';

/** With its track color, a letter and a dash pattern identify each compared session. */
export const SESSION_SYMBOLS = [
  { letter: 'A', dashPattern: undefined },
  { letter: 'B', dashPattern: '7 5' },
  { letter: 'C', dashPattern: '0.5 4' },
  { letter: 'D', dashPattern: '9 4 0.5 4' },
] as const;

/** "A, C" */
export function listLetters(sessions: readonly ComparedSession[]): string {
  return sessions.map(({ index }) => SESSION_SYMBOLS[index].letter).join(', ');
}
