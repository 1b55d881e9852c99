import type {PushMessage} from '@hallkeep/contract';

export interface PushSender {
  /** A rejection makes the job retry the whole batch. */
  send(messages: (PushMessage & {token: string})[]): Promise<void>;
}
