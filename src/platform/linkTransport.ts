import { z } from 'zod';
import { LINK_STATUSES, type LinkTransport } from '../services/LinkTransport';
import NativeWatchLink from './specs/NativeWatchLink';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';

const linkStatusSchema = z.enum(LINK_STATUSES);

export const linkTransport: LinkTransport = {
  getStatus: async () =>
    linkStatusSchema.parse(await NativeWatchLink.getStatus()),
  onStatusChange: listener =>
    subscribeToNativeEvent(NativeWatchLink.onStatusChange, status =>
      listener(linkStatusSchema.parse(status)),
    ),
  sendChunk: (chunkId, text) => NativeWatchLink.sendChunk(chunkId, text),
  readInbox: () => NativeWatchLink.readInbox(),
  removeInboxEntries: entryIds => NativeWatchLink.removeInboxEntries(entryIds),
  onInboxChange: listener =>
    subscribeToNativeEvent(NativeWatchLink.onInboxChange, listener),
};
