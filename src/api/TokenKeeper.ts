import type {Tokens} from '@hallkeep/contract';
import type {Keychain} from '../device/Device';
import {failureOf, signedOut} from './ApiError';

const isUnauthenticated = (error: unknown) =>
  failureOf(error).code === 'unauthenticated';

/** Holds the tokens, which are stored nowhere but in the keychain. */
export class TokenKeeper {
  private tokens?: Tokens | null;
  // Calls that were refused together share one refresh.
  private readonly successors = new WeakMap<Tokens, Promise<Tokens>>();

  constructor(
    private readonly keychain: Keychain,
    private readonly trade: (refreshToken: string) => Promise<Tokens>,
  ) {}

  async read(): Promise<Tokens | null> {
    if (this.tokens === undefined) {
      const stored = await this.keychain.read();
      this.tokens ??= JSON.parse(stored ?? 'null') as Tokens | null;
    }
    return this.tokens;
  }

  async keep({accessToken, refreshToken}: Tokens) {
    this.tokens = {accessToken, refreshToken};
    await this.keychain.write(JSON.stringify(this.tokens));
  }

  async forget() {
    this.tokens = null;
    await this.keychain.clear();
  }

  /** Runs a call with the access token, and once more after a refresh if it gets 401. */
  async authorised<T>(call: (accessToken: string) => Promise<T>): Promise<T> {
    const tokens = await this.read();
    if (!tokens) {
      throw signedOut();
    }
    try {
      return await call(tokens.accessToken);
    } catch (error) {
      if (!isUnauthenticated(error)) {
        throw error;
      }
      return call((await this.successorOf(tokens)).accessToken);
    }
  }

  private successorOf(expired: Tokens) {
    const successor = this.successors.get(expired) ?? this.refresh(expired);
    this.successors.set(expired, successor);
    return successor;
  }

  private async refresh(expired: Tokens) {
    try {
      const renewed = await this.trade(expired.refreshToken);
      // Whoever made the call has signed out meanwhile.
      if (this.tokens !== expired) {
        throw signedOut();
      }
      await this.keep(renewed);
      return renewed;
    } catch (error) {
      this.successors.delete(expired);
      if (isUnauthenticated(error) && this.tokens === expired) {
        await this.forget();
      }
      throw error;
    }
  }
}
