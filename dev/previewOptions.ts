import { z } from 'zod';

const DATA_SET_NAMES = ['sample', 'partial', 'extreme', 'empty'] as const;
export type DataSetName = (typeof DATA_SET_NAMES)[number];

export const CLOCK_SPEEDS = [0, 1, 10, 60] as const;

const numberSchema = z.coerce.number();
const optionsSchema = z.object({
  /** Replaces the stored data. */
  data: z.enum(DATA_SET_NAMES).optional(),
  /** Screen widths in points. */
  phone: numberSchema.pipe(z.literal([360, 390, 430])).default(390),
  watch: numberSchema.pipe(z.literal([192, 227])).default(227),
  /** The phone's text size in percent. */
  text: numberSchema.min(100).max(200).default(100),
  speed: numberSchema.pipe(z.literal(CLOCK_SPEEDS)).default(1),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

export function parsePreviewOptions(query: URLSearchParams): PreviewOptions {
  const result = optionsSchema.safeParse(Object.fromEntries(query));
  if (!result.success) {
    throw new RangeError(z.prettifyError(result.error));
  }
  return result.data;
}
