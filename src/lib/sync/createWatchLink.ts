import { Emitter } from '../../services/Emitter';
import type { LinkStatus, LinkTransport } from '../../services/LinkTransport';
import type { WatchLink } from '../../services/WatchLink';
import { ChunkInbox } from './ChunkInbox';
import { ChunkSender } from './ChunkSender';

/** Carries messages of any size over `transport`, in the format of docs/link-protocol.md. */
export function createWatchLink(transport: LinkTransport): WatchLink {
  const statusChanges = new Emitter<LinkStatus>();
  const errors = new Emitter<unknown>();
  const inbox = new ChunkInbox(transport, errors.emit);
  const sender = new ChunkSender(transport);
  let status: LinkStatus | null = null;

  function setStatus(nextStatus: LinkStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      statusChanges.emit(status);
    }
  }

  transport.onStatusChange(setStatus);
  // An event that arrives during this query is newer than the query's result.
  transport
    .getStatus()
    .then(initialStatus => setStatus(status ?? initialStatus), errors.emit);

  return {
    get status() {
      return status ?? 'outOfRange';
    },
    get reachable() {
      return status === 'connected';
    },
    onStatusChange: statusChanges.subscribe,
    send: message => sender.sendMessage(message),
    onMessage: handler => inbox.setHandler(handler),
    onError: errors.subscribe,
  };
}
