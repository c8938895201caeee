import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import * as logger from 'firebase-functions/logger';
import { jwtVerify } from 'jose';
import { revokeAppleToken } from './revokeAppleToken';

jest.mock('firebase-functions/logger');

const AUTHORIZATION = { code: 'code', clientId: 'app.navreme', redirectUri: null };
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let formsByPath: Record<string, Record<string, string>>;
let failingPath: string | null;
let environment: Record<string, string>;

const server = createServer(async (request, response) => {
  formsByPath[String(request.url)] = Object.fromEntries(new URLSearchParams(await text(request)));
  if (request.url === failingPath) {
    response.writeHead(400).end('{"error":"invalid_grant"}');
  } else {
    response.end(request.url === '/auth/token' ? '{"refresh_token":"refresh"}' : '');
  }
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  environment = {
    APPLE_AUTH_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
});

beforeEach(() => {
  formsByPath = {};
  failingPath = null;
});

afterAll(() => server.close().closeAllConnections());

describe('revokeAppleToken', () => {
  it.each([
    [null, {}],
    ['https://example.com/handler', { redirect_uri: 'https://example.com/handler' }],
  ])('exchanges a code whose redirectUri is %s', async (redirectUri, expectedFields) => {
    await revokeAppleToken(environment, { ...AUTHORIZATION, redirectUri });

    expect(formsByPath['/auth/token']).toEqual({
      client_id: 'app.navreme',
      client_secret: expect.any(String),
      grant_type: 'authorization_code',
      code: 'code',
      ...expectedFields,
    });
  });

  it('revokes the refresh token', async () => {
    await revokeAppleToken(environment, AUTHORIZATION);

    expect(formsByPath['/auth/revoke']).toMatchObject({
      client_id: 'app.navreme',
      token: 'refresh',
      token_type_hint: 'refresh_token',
    });
  });

  it('signs the client secret with the key of the team', async () => {
    await revokeAppleToken(environment, AUTHORIZATION);

    const secret = await jwtVerify(formsByPath['/auth/revoke']?.client_secret ?? '', publicKey);
    expect(secret).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.navreme', aud: environment.APPLE_AUTH_URL },
    });
  });

  it.each(['/auth/token', '/auth/revoke'])('rejects when %s fails', async path => {
    failingPath = path;

    await expect(revokeAppleToken(environment, AUTHORIZATION)).rejects.toThrow('invalid_grant');
  });

  it('logs a missing setting and resolves', async () => {
    await revokeAppleToken({ ...environment, APPLE_KEY_ID: '' }, AUTHORIZATION);

    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('APPLE_KEY_ID'));
  });
});
