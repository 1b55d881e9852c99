import axios from 'axios';
import {MAX_DEVICE_NAME_LENGTH, pathOf, routes} from '@hallkeep/contract';
import type {ReplyOf, Route} from '@hallkeep/contract';
import type {Device} from '../device/Device';
import type {Api, CallOptions} from './Api';
import {failureOf, refusalFrom, unreachable} from './ApiError';
import {createSender, headersFor} from './createSender';
import {readEventStream} from './readEventStream';
import {sendUpload} from './sendUpload';
import {TokenKeeper} from './TokenKeeper';

type Input = CallOptions & {query?: object; body?: object};

export function createHttpApi(baseURL: string, device: Device): Api {
  const send = createSender(baseURL, device);
  const keeper = new TokenKeeper(device.keychain, refreshToken =>
    call(routes.refreshTokens, {body: {refreshToken}}),
  );

  const urlOf = (route: Route, input: Input) =>
    axios.getUri({baseURL, url: pathOf(route, input), params: input.query});

  async function sendOnce(route: Route, input: Input, accessToken?: string) {
    const request = {
      method: route.method,
      url: pathOf(route, input),
      params: input.query,
      data: input.body ?? (route.method === 'POST' ? {} : undefined),
      headers: {'Idempotency-Key': input.idempotencyKey},
      timeout: input.timeoutMs,
      accessToken,
    };
    const reply = await (input.file
      ? sendUpload(send, request, input.file, input.onProgress)
      : send(request));
    // A Wi-Fi portal answers everything with its own page.
    if (typeof route.reply === 'object' && typeof reply !== 'object') {
      throw unreachable();
    }
    return reply;
  }

  async function call<R extends Route>(route: R, input: Input) {
    try {
      const reply = await (route.access === 'public'
        ? sendOnce(route, input)
        : keeper.authorised(token => sendOnce(route, input, token)));
      return reply as ReplyOf<R>;
    } catch (error) {
      const {method, path} = route;
      const {status} = failureOf(error);
      device.crashReports.noteFailedCall({method, path, status});
      throw error;
    }
  }

  return {
    call,

    download: (route, input, name) =>
      keeper.authorised(async token => {
        const {status, refusal, cancelled} = await device.saveDownload({
          url: urlOf(route, input),
          headers: await headersFor(device, token),
          name: name.replace(/[/\\:*?"<>|]/g, '-'),
          mediaType: String(route.reply),
          onProgress: input.onProgress,
        });
        if (status !== 200) {
          throw refusalFrom(status, refusal);
        }
        return !cancelled;
      }),

    getAuthorizedSource: (path, {verifyToken}) =>
      keeper.authorised(async token => {
        if (verifyToken) {
          await sendOnce(routes.getMe, {}, token);
        }
        return {uri: baseURL + path, headers: await headersFor(device, token)};
      }),

    listen(workspaceId, listener) {
      const stop = new AbortController();
      const url = baseURL + pathOf(routes.streamEvents, {workspaceId});
      const ended = () => stop.signal.aborted || listener.onClose();
      keeper
        .authorised(async token =>
          readEventStream(
            url,
            await headersFor(device, token),
            listener,
            stop.signal,
          ),
        )
        .then(ended, ended);
      return () => stop.abort();
    },

    async signIn(email, code) {
      const name = await device.getDeviceName();
      // A name that the server would refuse must not block the sign-in.
      const deviceName = name.length <= MAX_DEVICE_NAME_LENGTH ? name : null;
      const reply = await call(routes.verifyCode, {
        body: {email, code, deviceName},
      });
      await keeper.keep(reply);
      return reply.user;
    },

    async signOut() {
      // An unreadable keychain entry must not block the sign-out that clears it.
      const tokens = await keeper.read().catch(() => null);
      await keeper.forget();
      if (tokens) {
        // Offline, the sign-in lapses by itself, since nobody holds its tokens.
        call(routes.signOut, {body: tokens}).catch(() => {});
      }
    },
  };
}
