// MediaMTX carries the video. Only this server can talk to it: its HTTP ports are on loopback, behind a secret.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { readSettings } from '../../config';
import { ApiError } from '../../http/errors';
import { randomToken } from '../../secrets';
import type { Parts } from './parts';
import { findProgram, spawnTethered } from './programs';

export type Relay = {
  installed: boolean;
  negotiate(kind: 'whip' | 'whep', path: string, offer: string): Promise<{ sessionId: string; sdp: string }>;
  sessionIds(): Promise<Set<string>>;
  kick(sessionId: string): Promise<void>;
};

type Running = { signalling: string; api: string; stop(): Promise<unknown> };

const TIMEOUT_MS = 20_000;
const NOT_INSTALLED = 'Live video needs MediaMTX on PATH: `micromamba install -c conda-forge mediamtx`, or https://mediamtx.org.';
const relaySettings = z.object({
  VIDEO_HOST: z.string().trim().optional(),
  VIDEO_PORT: z.coerce.number({ error: 'expected a number' }).int().min(1).max(65_535).optional(),
});

async function freePorts(count: number): Promise<number[]> {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

export function createRelay({ app, config, hint, site }: Parts): Relay {
  const program = findProgram(config, 'mediamtx');
  const { VIDEO_HOST: host = config.host, VIDEO_PORT } = readSettings(relaySettings, config.env);
  const secret = randomToken(256);
  let running: Promise<Running> | undefined;

  function configuration(signalling: string, api: string, port: number | undefined): object {
    const everywhere = host === '0.0.0.0' || host === '::';
    const bound = host === 'localhost' ? '127.0.0.1' : host;
    const media = `${everywhere ? '' : bound.includes(':') ? `[${bound}]` : bound}:${port}`;
    const pass = `sha256:${createHash('sha256').update(secret).digest('base64')}`;
    const permissions = ['publish', 'read', 'api'].map((action) => ({ action }));
    return {
      ...Object.fromEntries(['rtsp', 'rtmp', 'hls', 'srt', 'metrics', 'pprof', 'playback'].map((service) => [service, false])),
      authMethod: 'internal',
      authInternalUsers: [{ user: 'padel', pass, ips: ['127.0.0.1'], permissions }],
      api: true,
      apiAddress: api,
      webrtcAddress: signalling,
      webrtcLocalUDPAddress: media,
      webrtcLocalTCPAddress: media,
      webrtcICEServers2: [],
      webrtcIPsFromInterfaces: everywhere,
      webrtcAdditionalHosts: [...(everywhere ? [] : [bound]), ...(site.reach() === 'machine' ? [] : [new URL(site.url()).hostname])],
      webrtcTrackGatherTimeout: '10s',
      paths: { all_others: {} },
    };
  }

  async function start(): Promise<Running> {
    if (!program) throw new ApiError('streaming_unavailable', NOT_INSTALLED);
    const ports = await freePorts(3);
    const [signalling, api] = [`127.0.0.1:${ports[0]}`, `127.0.0.1:${ports[1]}`];
    const folder = await mkdtemp(join(tmpdir(), 'padel-relay-'));
    await writeFile(join(folder, 'relay.yml'), JSON.stringify(configuration(signalling, api, VIDEO_PORT ?? ports[2])));
    // No inherited MTX_ variable may loosen the file. Newer releases add a MoQ listener, whose name older ones refuse in a file.
    const child = spawnTethered(program, ['relay.yml'], folder, { MTX_MOQ: 'no' });
    const closed = once(child, 'close').finally(() => {
      running = undefined;
      return rm(folder, { recursive: true, force: true });
    });
    let output = '';
    await new Promise<void>((resolve, reject) => {
      const read = (chunk: Buffer): void => {
        output = (output + chunk.toString()).slice(-2000);
        if (output.includes('[API]')) resolve();
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      closed.then(() => reject(new Error(`MediaMTX did not start: ${output}`)), reject);
    });
    return { signalling, api, stop: () => (child.stdin.destroy(), closed) };
  }

  async function call(port: 'signalling' | 'api', method: string, path: string, sdp?: string): Promise<Response> {
    const relay = await (running ??= start());
    const headers = { authorization: `Basic ${btoa(`padel:${secret}`)}`, 'content-type': 'application/sdp' };
    return fetch(`http://${relay[port]}${path}`, { method, headers, body: sdp, signal: AbortSignal.timeout(TIMEOUT_MS) });
  }

  hint(async () => (program ? null : NOT_INSTALLED));
  app.addHook('onClose', async () => void (await (await running?.catch(() => undefined))?.stop()));

  return {
    installed: program !== undefined,
    async negotiate(kind, path, offer) {
      // Without the client's addresses the relay only ever answers, so nobody can point it at a third party.
      const response = await call('signalling', 'POST', `/${path}/${kind}`, offer.replace(/a=candidate:[^\n]*\n?/g, ''));
      const sdp = await response.text();
      if (response.ok) return { sessionId: response.headers.get('id') ?? '', sdp };
      if (response.status === 404) throw new ApiError('stream_not_ready', 'The stream has no picture yet. Try again in a moment.');
      throw new ApiError('invalid_input', `sdp: the relay refused the offer: ${sdp.slice(0, 200)}`, 'sdp');
    },
    async sessionIds() {
      if (!running) return new Set();
      const response = await call('api', 'GET', '/v3/webrtcsessions/list?itemsPerPage=100000');
      return new Set(((await response.json()) as { items: { id: string }[] }).items.map(({ id }) => id));
    },
    async kick(sessionId) {
      if (running) await (await call('api', 'POST', `/v3/webrtcsessions/kick/${sessionId}`)).text();
    },
  };
}
