import type {PushMessage} from '@hallkeep/contract';
import type {PushCallback, PushService} from '../../src/device/PushService';

export interface ScriptStep {
  event: 'message' | 'open';
  /** Counted from the subscription, which the app makes at sign-in. */
  delayMs: number;
  message: PushMessage;
}

/** A `PushService` without a vendor: it emits the steps of `script` and nothing else. */
export function createScriptedPush(script: ScriptStep[] = []): PushService {
  const token = `scripted-${Math.random().toString(36).slice(2)}`;

  function subscribe(event: ScriptStep['event'], callback: PushCallback) {
    const timers = script
      .filter(step => step.event === event)
      .map(step => setTimeout(() => callback(step.message), step.delayMs));
    return () => timers.forEach(timer => clearTimeout(timer));
  }

  return {
    register: async () => token,
    onMessage: callback => subscribe('message', callback),
    onOpen: callback => subscribe('open', callback),
  };
}
