export type GpxErrorReason =
  | 'empty'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'entityDeclaration'
  | 'invalidPosition'
  | 'tooFewPoints'
  | 'tooManyMarkers';

/** The text is not a GPX document that can become a route. */
export class GpxError extends Error {
  override readonly name = 'GpxError';

  constructor(
    readonly reason: GpxErrorReason,
    message: string,
  ) {
    super(message);
  }
}
