import type { ColorName } from '../../styles/colors';

export const TONE_COLORS = {
  accent: { fill: 'accentSurface', content: 'accentText' },
  warning: { fill: 'warningSurface', content: 'warningText' },
  error: { fill: 'errorSurface', content: 'errorText' },
  neutral: { fill: 'inputBackground', content: 'mutedText' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
