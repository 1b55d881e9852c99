import {pathOf, routes} from '@hallkeep/contract';
import type {InputOf, ReplyOf, Route, Tokens, User} from '@hallkeep/contract';
import {buildFormData} from './buildFormData';
import type {DevServer} from './startDevServer';

export interface Sent {
  query?: object;
  body?: object;
  file?: File;
  headers?: Record<string, string>;
}

/** One user of the public API, in the server's own process. Refusals throw. */
export class Client {
  user?: User;
  tokens?: Tokens;
  private tokensExpireAt = 0;
  private signingIn?: Promise<void>;

  constructor(
    readonly server: DevServer,
    readonly email?: string,
  ) {}

  /** Sends with the tokens at hand, and gives the whole response. */
  inject(method: Route['method'], url: string, sent: Sent = {}) {
    const {query, body, file, headers} = sent;
    const bearer = this.tokens && {
      authorization: `Bearer ${this.tokens.accessToken}`,
    };
    return this.server.app.inject({
      method,
      url,
      query: {...query},
      headers: {...bearer, ...headers},
      body: file ? buildFormData(file, body) : body,
    });
  }

  async send(method: Route['method'], url: string, sent?: Sent) {
    await this.signIn();
    const response = await this.inject(method, url, sent);
    const {statusCode: status, headers} = response;
    if (status >= 400) {
      const refusal = new Error(`${method} ${url}: ${response.body}`);
      throw Object.assign(refusal, {status}, response.json());
    }
    const isJson = String(headers['content-type']).includes('json');
    return isJson ? response.json<unknown>() : response.body;
  }

  call<R extends Route>(route: R, input: InputOf<R> & Sent) {
    const reply = this.send(route.method, pathOf(route, input), input);
    return reply as Promise<ReplyOf<R>>;
  }

  /** Signs in by mailed code, unless the access token is good by the server's clock. */
  async signIn() {
    if (this.email && +this.server.clock.now() >= this.tokensExpireAt) {
      await (this.signingIn ??= this.tradeCode(this.email));
      this.signingIn = undefined;
    }
    return this;
  }

  private async tradeCode(email: string) {
    const {mailbox, clock} = this.server;
    const visitor = new Client(this.server);
    await visitor.call(routes.requestCode, {body: {email}});
    const body = {email, code: mailbox.latestCode(email)};
    const {user, ...tokens} = await visitor.call(routes.verifyCode, {body});
    this.user = user;
    this.tokens = tokens;
    this.tokensExpireAt = +clock.now() + 14 * 60_000;
  }
}
