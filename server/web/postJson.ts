import type {BodyOf, ErrorReply, ReplyOf, Route} from '@hallkeep/contract';

const TIMEOUT_MS = 60_000;

const UNREACHABLE: ErrorReply = {
  code: 'unavailable',
  message: 'The server did not answer. Check your connection and try again.',
};

export async function postJson<R extends Route>(
  url: string,
  body: BodyOf<R>,
): Promise<{reply?: ReplyOf<R>; error?: ErrorReply}> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return response.ok
      ? {reply: await response.json()}
      : {error: await response.json()};
  } catch {
    return {error: UNREACHABLE};
  }
}
