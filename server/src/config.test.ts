import { createServer } from 'node:http';
import { expect, test } from 'vitest';
import { loadConfig } from './config';
import { createSite } from './site';

test('the default is loopback on port 3000, and an empty setting counts as none', () => {
  expect(loadConfig({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({ host: '127.0.0.1', port: 3000, databaseUrl: undefined });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'padel.example.org'],
  ['PUBLIC_URL', 'https://example.org/padel'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'https://mail.example.org'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(`The setting ${name} is wrong`);
});

test.each([
  [{}, 'http://localhost:3000', 'machine'],
  [{ HOST: '192.168.1.20' }, 'http://192.168.1.20:3000', 'network'],
  [{ PUBLIC_URL: 'http://club.local:8080/' }, 'http://club.local:8080', 'network'],
  [{ HOST: '0.0.0.0', PUBLIC_URL: 'https://Padel.example.org/' }, 'https://padel.example.org', 'internet'],
])('with %o links start with %s and reach the %s', (env, url, reach) => {
  const site = createSite(loadConfig(env), createServer());
  expect([site.url(), site.reach()]).toEqual([url, reach]);
});
