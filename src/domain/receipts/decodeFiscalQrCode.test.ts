import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { encodeFiscalQrCode } from '../../../dev/fakes/encodeFiscalQrCode';
import { NOW } from '../../../tests/support/builders';
import { DAY_MS } from '../dates/durations';
import { deviceTimeZone } from '../dates/timeZone';
import { decodeFiscalQrCode } from './decodeFiscalQrCode';

const URL_PREFIX = 'https://suf.purs.gov.rs/v/?vl=';

function buildQrCode(overrides = {}) {
  return encodeFiscalQrCode({ total: 1414.95, timestamp: NOW, ...overrides });
}

function decodeText(text: string) {
  return decodeFiscalQrCode(text, NOW, deviceTimeZone);
}

it('reads the little-endian total at byte 25 and the big-endian time at byte 33', () => {
  const content = Buffer.alloc(556, 0xfb);
  content.write('c0e1e40000000000', 25, 'hex');
  content.write('000001857721112a', 33, 'hex');
  const payload = Buffer.concat([content, createHash('md5').update(content).digest()]);

  expect(decodeText(URL_PREFIX + encodeURIComponent(payload.toString('base64')))).toEqual({
    purchaseDate: '2023-01-03',
    price: { amount: 1500, currency: 'RSD' },
  });
});

it.each([0.01, 1414.95, 54_990, 3_250_000.5])('reads the total %d', total => {
  expect(decodeText(buildQrCode({ total }))?.price.amount).toBe(total);
});

it('returns the local date of a purchase just after midnight', () => {
  const timestamp = Date.parse('2027-03-05T00:30:00+01:00');

  expect(decodeText(buildQrCode({ timestamp }))?.purchaseDate).toBe('2027-03-05');
});

it.each([
  ['the longest payload', buildQrCode({ byteCount: 848 })],
  ['base64 that is not percent-encoded', decodeURIComponent(buildQrCode())],
  ['an explicit port', buildQrCode().replace('.rs/', '.rs:443/')],
  ['a trailing line break', `${buildQrCode()}\r\n`],
])('accepts %s', (_description, text) => {
  expect(decodeText(text)?.price.amount).toBe(1414.95);
});

it.each([
  ['plain text', 'WIFI:S:Home;T:WPA;;'],
  ['another host', buildQrCode().replace('suf.purs.gov.rs', 'example.com')],
  ['a host with the same start', buildQrCode().replace('.rs/', '.rs.example.com/')],
  ['a wrong checksum', buildQrCode().replace('vl=A', 'vl=B')],
  ['a payload that is too short', buildQrCode({ byteCount: 571 })],
  ['a payload that is too long', buildQrCode({ byteCount: 849 })],
  ['broken percent-encoding', `${URL_PREFIX}%E0%A`],
  ['a date after today', buildQrCode({ timestamp: NOW + DAY_MS })],
  ['a time beyond the range of a date', buildQrCode({ timestamp: 2 ** 60 })],
  ['a total over the price limit', buildQrCode({ total: 1e10 })],
])('ignores %s', (_description, text) => {
  expect(decodeText(text)).toBeNull();
});

it('ignores arbitrary text in place of the payload', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.base64String({ minLength: 800 })), payload => {
      expect(decodeText(URL_PREFIX + payload)).toBeNull();
    }),
  );
});
