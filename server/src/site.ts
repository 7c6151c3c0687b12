import type { Server } from 'node:http';
import { BlockList, isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { LinkReach } from '@padel/contract';
import type { Config } from './config';

/** Where people find this server. Known only once it listens, since the port may be chosen by the system. */
export type Site = {
  /** The base of every link that is handed out. */
  url(): string;
  /** The address for a browser on this machine. */
  localUrl(): string;
  reach(): LinkReach;
};

const privateRanges = new BlockList();
privateRanges.addSubnet('10.0.0.0', 8);
privateRanges.addSubnet('172.16.0.0', 12);
privateRanges.addSubnet('192.168.0.0', 16);
privateRanges.addSubnet('169.254.0.0', 16);

const isLoopback = (host: string): boolean => /^(localhost|127\..*|\[?::1]?)$/.test(host);
const isEveryAddress = (host: string): boolean => host === '0.0.0.0' || host === '::';

function networkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

export function createSite({ host, port, publicUrl }: Config, server: Server): Site {
  function on(name: string): string {
    const bound = server.address();
    return `http://${name.includes(':') ? `[${name}]` : name}:${bound && typeof bound === 'object' ? bound.port : port}`;
  }
  const localUrl = (): string => on(host === '127.0.0.1' || isEveryAddress(host) ? 'localhost' : host);
  const url = (): string => publicUrl ?? (isEveryAddress(host) ? on(networkAddress() ?? 'localhost') : localUrl());
  return {
    url,
    localUrl,
    reach() {
      const { hostname } = new URL(url());
      if (isLoopback(hostname)) return 'machine';
      return hostname.endsWith('.local') || (isIPv4(hostname) && privateRanges.check(hostname)) ? 'network' : 'internet';
    },
  };
}
