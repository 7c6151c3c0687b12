import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A proxy on loopback that hands each connection to the next of these ports that answers, and can be cut. */
export async function startRelay(ports: number[]) {
  const open = new Set<Socket>();
  let turn = 0;
  let down = false;

  async function forward(client: Socket) {
    for (let tried = 0; tried < ports.length && !down; tried++) {
      const upstream = connect(ports[turn++ % ports.length]!, '127.0.0.1');
      if (!(await once(upstream, 'connect').catch(() => null))) continue;
      upstream.on('error', () => {}).on('close', () => client.destroy());
      client.on('close', () => upstream.destroy());
      return void client.pipe(upstream).pipe(client);
    }
    client.destroy();
  }

  const relay = createServer((client) => {
    open.add(client.on('error', () => {}).on('close', () => open.delete(client)));
    void forward(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    down = true;
    for (const client of open) client.destroy();
  }
  return { port: (relay.address() as AddressInfo).port, cut, mend: () => void (down = false), close: () => (cut(), void relay.close()) };
}
