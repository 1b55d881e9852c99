import {describe, expect, test} from 'vitest';
import {race, startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const server = await startTestServer({LOG_LEVEL: 'silent'});
const {anonymous, clock, mailbox} = server;

const newAddress = () => `${unique('ana')}@example.com`;
const ask = email => anonymous.post('/auth/otp/request', {email});
const verify = (email, code) =>
  anonymous.post('/auth/otp/verify', {email, code});
const refresh = ({refreshToken}) =>
  anonymous.post('/auth/refresh', {refreshToken});
const statusOfMe = async ({accessToken}) => {
  const headers = {authorization: `Bearer ${accessToken}`};
  return (await anonymous.raw('GET', '/me', {headers})).statusCode;
};

async function codeFor(email) {
  await ask(email);
  return mailbox.latestCode(email);
}
const otherThan = code => (code === '000000' ? '111111' : '000000');
const wrongCode = {status: 400, fields: {code: expect.stringMatching(/wrong/)}};
const signedOut = {status: 401};

describe('codes', () => {
  test('a second code works once, and the first is refused', async () => {
    const email = newAddress();
    const first = await codeFor(email);
    clock.advance({seconds: 60});
    const second = await codeFor(email);
    await expect(verify(email, first)).rejects.toMatchObject(wrongCode);
    const {won} = await race(4, () => verify(email, second));
    expect(won).toHaveLength(1);
  });

  test('an address is one account in any case', async () => {
    const first = await verify(
      'ana@example.com',
      await codeFor('Ana@Example.com'),
    );
    clock.advance({seconds: 60});
    const second = await verify(
      'ANA@example.com',
      await codeFor('ana@example.com'),
    );
    expect(second.user).toEqual(first.user);
  });

  test('asking again within a minute says how long to wait', async () => {
    const email = newAddress();
    expect(await ask(email)).toEqual({retryAfterSeconds: 60});
    clock.advance({seconds: 20});
    await expect(ask(email)).rejects.toMatchObject({
      status: 429,
      retryAfterSeconds: 40,
    });
    expect(mailbox.to(email)).toHaveLength(1);
  });

  test('a code lasts ten minutes', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    clock.advance({minutes: 10});
    await expect(verify(email, code)).rejects.toMatchObject(wrongCode);
  });

  test('five wrong tries end a code, and a new code does not reset the hour', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    await race(5, () => verify(email, otherThan(code)));
    await expect(verify(email, code)).rejects.toMatchObject(wrongCode);

    clock.advance({minutes: 1});
    const next = await codeFor(email);
    await race(4, () => verify(email, otherThan(next)));
    await expect(verify(email, next)).rejects.toMatchObject({status: 429});
  });

  test('with mail down, the user is told and may ask again at once', async () => {
    const email = newAddress();
    mailbox.isDown = true;
    await expect(ask(email)).rejects.toMatchObject({status: 503});
    mailbox.isDown = false;
    expect(await codeFor(email)).toMatch(/^\d{6}$/);
  });
});

describe('tokens', () => {
  const signIn = async () => (await server.signIn()).client.tokens;

  test('an access token lasts 15 minutes', async () => {
    const tokens = await signIn();
    clock.advance({minutes: 14});
    expect(await statusOfMe(tokens)).toBe(200);
    clock.advance({minutes: 1});
    expect(await statusOfMe(tokens)).toBe(401);
    expect(await statusOfMe(await refresh(tokens))).toBe(200);
  });

  test('a retry after a lost reply stays signed in, and retires the lost pair', async () => {
    const tokens = await signIn();
    const lost = await refresh(tokens);
    clock.advance({minutes: 1});
    const retried = await refresh(tokens);
    await expect(refresh(lost)).rejects.toMatchObject(signedOut);
    expect(await statusOfMe(lost)).toBe(401);
    expect(await statusOfMe(await refresh(retried))).toBe(200);
  });

  test('reuse after a successor was used ends the sign-in', async () => {
    const first = await signIn();
    const third = await refresh(await refresh(first));
    await expect(refresh(first)).rejects.toMatchObject(signedOut);
    await expect(refresh(third)).rejects.toMatchObject(signedOut);
    expect(await statusOfMe(third)).toBe(401);
  });

  test('a sign-in lapses after 60 idle days', async () => {
    const tokens = await signIn();
    clock.advance({days: 59});
    const renewed = await refresh(tokens);
    clock.advance({days: 61});
    await expect(refresh(renewed)).rejects.toMatchObject(signedOut);
  });

  test('sign-out ends both tokens', async () => {
    const tokens = await signIn();
    await anonymous.post('/auth/sign-out', tokens);
    expect(await statusOfMe(tokens)).toBe(401);
    await expect(refresh(tokens)).rejects.toMatchObject(signedOut);
  });
});

test('a user sets their display name', async () => {
  const user = await server.signIn();
  await user.patch('/me', {displayName: '  Ana Lim '});
  expect(await user.get('/me')).toMatchObject({displayName: 'Ana Lim'});
});
