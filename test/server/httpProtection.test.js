import {once} from 'node:events';
import {connect} from 'node:net';
import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';

const RATE_LIMIT = 10;

const server = await startTestServer({
  REQUESTS_PER_MINUTE_PER_IP: String(RATE_LIMIT),
  CONNECTION_TIMEOUT_SECONDS: '1',
});

test.each(['/health', '/me', '/check', '/no-such-route'])(
  '%s has the security headers',
  async url => {
    expect((await server.app.inject(url)).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': 'max-age=31536000',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  },
);

test('a connection that stalls within a request is closed', async () => {
  const socket = connect(new URL(await server.listen()).port, '127.0.0.1');
  socket.write('POST /auth/refresh HTTP/1.1\r\n');
  await once(socket.resume(), 'close');
  expect(socket.bytesRead).toBe(0);
});

describe('the request rate limit', () => {
  const requestFrom = remoteAddress =>
    server.app.inject({url: '/health', remoteAddress});

  async function exhaustLimit(address) {
    for (let count = 0; count < RATE_LIMIT; count++) {
      expect((await requestFrom(address)).statusCode).toBe(200);
    }
  }

  test('refuses the next request with the time to wait', async () => {
    await exhaustLimit('127.0.0.2');
    const response = await requestFrom('127.0.0.2');
    expect(response.statusCode).toBe(429);
    expect(response.json().retryAfterSeconds).toBeGreaterThan(0);
  });

  test('does not affect another address', async () => {
    await exhaustLimit('127.0.0.3');
    expect((await requestFrom('127.0.0.4')).statusCode).toBe(200);
  });
});
