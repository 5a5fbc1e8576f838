import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiSettingsSchema, readSettings } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/tachles',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'no-reply@example.com',
};

function readApiSettings(settings) {
  return readSettings(apiSettingsSchema, { ...REQUIRED_SETTINGS, ...settings });
}

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://127.0.0.1/tachles'],
  ['PORT', '65536'],
  ['SMTP_USER', 'tachles'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', 'loopback, proxy.example.com'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'debug'],
]) {
  test(`rejects ${name}=${value} and names the setting`, () => {
    assert.throws(() => readApiSettings({ [name]: value }), { message: new RegExp(`^Invalid settings: ${name} `) });
  });
}

test('reads TRUST_PROXY as a list', () => {
  const { TRUST_PROXY } = readApiSettings({ TRUST_PROXY: 'loopback, 192.0.2.1,2001:db8::/32' });

  assert.deepEqual(TRUST_PROXY, ['loopback', '192.0.2.1', '2001:db8::/32']);
});

test('accepts a netmask in TRUST_PROXY', () => {
  assert.deepEqual(readApiSettings({ TRUST_PROXY: '10.0.0.0/255.0.0.0' }).TRUST_PROXY, ['10.0.0.0/255.0.0.0']);
});
