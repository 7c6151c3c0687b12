import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type SourceRequest = { path: string; form: URLSearchParams; userAgent: string | undefined };

/** A body that is not a string is sent as JSON. `silence` never answers. */
export type SourceReply = { status?: number; headers?: Record<string, string>; body?: unknown } | 'silence';

export type LoopbackSource = {
  url: string;
  requests: SourceRequest[];
  /** Sets how requests are answered from now on, and forgets the earlier ones. */
  answer(reply: (request: SourceRequest) => SourceReply): void;
  close(): void;
};

/** Stands in for an outside source in tests. */
export async function startLoopbackSource(): Promise<LoopbackSource> {
  const requests: SourceRequest[] = [];
  let replyTo: (request: SourceRequest) => SourceReply = () => ({ status: 404 });
  const server = createServer(async (incoming, response) => {
    const request = {
      path: incoming.url ?? '/',
      form: new URLSearchParams(await text(incoming)),
      userAgent: incoming.headers['user-agent'],
    };
    requests.push(request);
    const reply = replyTo(request);
    if (reply === 'silence') return;
    response.writeHead(reply.status ?? 200, reply.headers).end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    answer(reply) {
      replyTo = reply;
      requests.length = 0;
    },
    close: () => server.close().closeAllConnections(),
  };
}
