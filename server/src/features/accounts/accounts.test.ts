import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { serverForFile, startServer } from '../../../test/harness';
import { DAY, MINUTE } from '../../clock';
import { devices, signInCodes } from '../../db/schema';

const t = await serverForFile({ APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_SHA256: Array(32).fill('ab').join(':') });

async function askCode(email) {
  const { requestId } = await t.nobody.call('POST /auth/code', { body: { email } });
  return { requestId, code: t.codes.get(email.trim().toLowerCase()) };
}
const verify = (body) => t.nobody.attempt('POST /auth/verify', { body });
const wrong = ({ requestId, code }) => ({ requestId, code: code === '00000000' ? '00000001' : '00000000' });

describe('e-mail codes', () => {
  test('an address is one account however it is typed, and the code may be pasted with a space', async () => {
    const first = await t.signIn('lena@example.org');
    const { requestId, code } = await askCode('  Lena@Example.ORG ');
    const again = await verify({ requestId, code: ` ${code.slice(0, 4)} ${code.slice(4)}` });
    expect(again.body.user).toMatchObject({ id: first.id, username: null, level: 2, levelMatches: 0 });
    expect(JSON.stringify(again.body)).not.toContain('example.org');
  });

  test('a code works once, also when sent twice at the same moment', async () => {
    const sent = await askCode('once@example.org');
    const replies = await Promise.all([verify(sent), verify(sent)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a code lasts ten minutes', async () => {
    const sent = await askCode('late@example.org');
    t.clock.advance(10 * MINUTE + 1);
    expect((await verify(sent)).error.code).toBe('code_expired');
  });

  test('twenty failures close an address for a day, across resends and restarts', async () => {
    const [first, second] = [await askCode('guess@example.org'), await askCode('guess@example.org')];
    const guesses = await Promise.all(Array.from({ length: 24 }, (_, index) => verify(wrong(index % 2 ? first : second))));
    expect(guesses.filter(({ error }) => error.code === 'wrong_code')).toHaveLength(20);
    await t.restart();
    expect((await verify(await askCode('guess@example.org'))).error.code).toBe('too_many_attempts');
    t.clock.advance(DAY + 11 * MINUTE);
    expect((await verify(await askCode('guess@example.org'))).status).toBe(200);
  });

  test('one address cannot be flooded, while a club on one Wi-Fi can all sign up', async () => {
    for (let sent = 0; sent < 20; sent++) await askCode('flood@example.org');
    expect((await t.nobody.attempt('POST /auth/code', { body: { email: 'flood@example.org' } })).status).toBe(429);
    for (let member = 0; member < 110; member++) expect((await askCode(`member${member}@example.org`)).code).toMatch(/^\d{8}$/);
  });

  test('neither codes nor tokens are stored', async () => {
    const sent = await askCode('hashed@example.org');
    const { body } = await verify(sent);
    const stored = JSON.stringify([await t.db.select().from(signInCodes), await t.db.select().from(devices)]);
    for (const secret of [sent.requestId, `"${sent.code}"`, body.token]) expect(stored).not.toContain(secret);
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('the code travels through a real SMTP server, and a dead one is reported', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, { envelope }, done) =>
        void text(stream).then((raw) => (mails.push({ to: envelope.rcptTo[0].address, raw }), done())),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const mailing = await startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, LOG_LEVEL: 'silent' });
    onTestFinished(() => mailing.close());

    const body = { email: 'post@example.org' };
    const { requestId } = await mailing.nobody.call('POST /auth/code', { body });
    expect(mails[0].to).toBe(body.email);
    const code = mails[0].raw.match(/code is (\d{8})/)[1];
    expect((await mailing.nobody.attempt('POST /auth/verify', { body: { requestId, code } })).status).toBe(200);

    await new Promise((closed) => smtp.close(closed));
    expect((await mailing.nobody.attempt('POST /auth/code', { body })).error.code).toBe('mail_failed');
  });
});

describe('usernames', () => {
  test.each(['ab', 'a'.repeat(21), 'lena b', 'léna', 'lena!'])('%s is refused', async (username) => {
    const { status, error } = await (await t.signIn('picky@example.org')).attempt('PUT /me/username', { body: { username } });
    expect([status, error.field]).toEqual([400, 'username']);
  });

  test('two claims of one name have one winner, whatever the letter case', async () => {
    const [one, other] = [await t.signIn('one@example.org'), await t.signIn('other@example.org')];
    const claim = (player, username) => player.attempt('PUT /me/username', { body: { username } });
    const replies = await Promise.all([claim(one, ' Max_K '), claim(other, 'max_k')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(replies.find(({ status }) => status === 200).body).toMatchObject({ username: 'max_k', displayName: 'max_k' });
  });
});

describe('devices', () => {
  test('revoking one ends its calls and its socket, and leaves the other signed in', async () => {
    const [phone, laptop] = [await t.signIn('two@example.org'), await t.signIn('two@example.org')];
    const socket = await t.connect(laptop);
    const { items } = await phone.call('GET /me/devices');
    const stranger = await t.signUp();
    const params = items.find((device) => !device.current);
    expect((await stranger.attempt('DELETE /me/devices/:id', { params })).status).toBe(404);
    await phone.call('DELETE /me/devices/:id', { params });
    expect((await laptop.attempt('GET /me')).status).toBe(401);
    await vi.waitFor(() => expect(socket.connected).toBe(false));
    await phone.call('POST /auth/sign-out');
    expect((await phone.attempt('GET /me')).status).toBe(401);
  });

  test('a made-up passkey answer is refused and uses its challenge up', async () => {
    const player = await t.signUp();
    const body = { challengeId: (await player.call('POST /me/passkeys/options')).challengeId, credential: { id: 'nonsense' } };
    expect((await player.attempt('POST /me/passkeys', { body })).error.code).toBe('passkey_refused');
    expect((await player.attempt('POST /me/passkeys', { body })).error.message).toContain('expired');
  });
});

test('one-tap sign-in does not exist outside the demo', async () => {
  const { id } = await t.signIn('lena_sample@sample.invalid');
  expect((await t.nobody.attempt('POST /demo/sign-in', { body: { userId: id } })).status).toBe(404);
});

test('the files for app links and passkeys name the native app', async () => {
  const read = async (file) => (await fetch(`${t.url}/.well-known/${file}`)).json();
  expect((await read('apple-app-site-association')).webcredentials.apps).toEqual(['TEAM123456.org.example.padelscoring']);
  expect((await read('assetlinks.json'))[0].target.package_name).toBe('org.example.padelscoring');
});
