export class MalformedMessageError extends Error {
  override readonly name = 'MalformedMessageError';
}

export class NewerProtocolError extends Error {
  override readonly name = 'NewerProtocolError';
}
