import type {PushMessage} from '@hallkeep/contract';

export type PushCallback = (message: PushMessage) => void;

/** `onMessage` and `onOpen` each return a function that unsubscribes. */
export interface PushService {
  /** Resolves to the device's token, or null if push is denied or unavailable. */
  register(): Promise<string | null>;
  /** Called when a notification arrives while the app is in the foreground. */
  onMessage(cb: PushCallback): () => void;
  /** Called when the user taps a notification. */
  onOpen(cb: PushCallback): () => void;
}
