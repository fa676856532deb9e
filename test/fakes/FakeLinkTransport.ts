import type { WatchMessage } from '../../src/domain/sync/messages';
import { Emitter, type Listener } from '../../src/services/Emitter';
import type {
  InboxEntry,
  LinkStatus,
  LinkTransport,
} from '../../src/services/LinkTransport';

const MAX_CHUNK_BYTE_COUNT = 65_536;

/** `delay` holds a chunk until `releaseDelayedChunks`. `disconnect` fails the send and drops the link. */
export type ChunkFault = 'drop' | 'duplicate' | 'delay' | 'disconnect';

/** The connection that two transports share. */
export class FakeLinkChannel {
  status: LinkStatus = 'connected';
  /** Called for each chunk in either direction. Null delivers it. */
  selectFault: (text: string) => ChunkFault | null = () => null;
  private readonly delayedDeliveries: (() => void)[] = [];
  private readonly statusChanges = new Emitter<LinkStatus>();

  readonly onStatusChange = this.statusChanges.subscribe;

  setStatus(status: LinkStatus) {
    this.status = status;
    this.statusChanges.emit(status);
  }

  /** Applies `fault` to the first chunk of each message of `type`. */
  injectFault(type: WatchMessage['type'], fault: ChunkFault) {
    this.selectFault = text =>
      text.includes(`"type":"${type}"`) ? fault : null;
  }

  clearFaults() {
    this.selectFault = () => null;
  }

  /** Delivers the delayed chunks in reverse order. */
  releaseDelayedChunks() {
    for (const deliverChunk of this.delayedDeliveries.splice(0).reverse()) {
      deliverChunk();
    }
  }

  transmitChunk(text: string, deliverChunk: () => void) {
    if (this.status !== 'connected') {
      throw new Error(`status is ${this.status}`);
    }
    switch (this.selectFault(text)) {
      case 'disconnect':
        this.setStatus('outOfRange');
        throw new Error('The connection was lost');
      case 'drop':
        break;
      case 'delay':
        this.delayedDeliveries.push(deliverChunk);
        break;
      case 'duplicate':
        deliverChunk();
        deliverChunk();
        break;
      default:
        deliverChunk();
    }
  }
}

/** One device's native link. Like the inbox on disk, it outlives the app's launches. */
export class FakeLinkTransport implements LinkTransport {
  peer: FakeLinkTransport | null = null;
  inbox: InboxEntry[] = [];
  /** UTF-8 bytes accepted for sending, including those of chunks that were then lost. */
  sentByteCount = 0;
  private receivedChunkCount = 0;
  private readonly inboxChanges = new Emitter();

  readonly onInboxChange = this.inboxChanges.subscribe;

  constructor(private readonly channel: FakeLinkChannel) {}

  getStatus() {
    return Promise.resolve(this.channel.status);
  }

  onStatusChange(listener: Listener<LinkStatus>) {
    return this.channel.onStatusChange(listener);
  }

  sendChunk(chunkId: string, text: string) {
    return new Promise<void>(resolve => {
      const bytes = new TextEncoder().encode(text);
      if (bytes.length > MAX_CHUNK_BYTE_COUNT) {
        throw new RangeError(
          `chunk ${chunkId} has ${bytes.length} bytes, over the limit of ${MAX_CHUNK_BYTE_COUNT}`,
        );
      }
      // As on a device, the conversion to UTF-8 corrupts half of a surrogate pair.
      const receivedText = new TextDecoder().decode(bytes);
      this.channel.transmitChunk(text, () =>
        this.peer?.receiveChunk(receivedText),
      );
      this.sentByteCount += bytes.length;
      resolve();
    });
  }

  readInbox() {
    return Promise.resolve([...this.inbox]);
  }

  removeInboxEntries(entryIds: string[]) {
    this.inbox = this.inbox.filter(entry => !entryIds.includes(entry.entryId));
    return Promise.resolve();
  }

  /** Adds `text` to the inbox as if the peer had sent it. */
  receiveChunk(text: string) {
    this.receivedChunkCount += 1;
    this.inbox.push({ entryId: String(this.receivedChunkCount), text });
    this.inboxChanges.emit();
  }
}

export function createFakeTransportPair() {
  const channel = new FakeLinkChannel();
  const phoneTransport = new FakeLinkTransport(channel);
  const watchTransport = new FakeLinkTransport(channel);
  phoneTransport.peer = watchTransport;
  watchTransport.peer = phoneTransport;
  return { channel, phoneTransport, watchTransport };
}
