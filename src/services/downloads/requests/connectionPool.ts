import { raceWithAbort } from '@/utils/abort';

export const MAX_CONNECTIONS_PER_HOST = 16;

export interface Connection {
  /** Halves the host's limit, once for all connections opened under it. Returns false at a limit of 1. */
  reduceHostLimit(): boolean;
  release(): void;
}

interface Host {
  limit: number;
  openCount: number;
  waiters: ((connection: Connection) => void)[];
}

/** Shares each host's connections between the running tasks, in FIFO order. */
export interface ConnectionPool {
  acquireConnection(url: string, signal: AbortSignal): Promise<Connection>;
  /** Disables every limit, so that all requests reach the system before the app is suspended. */
  setUnlimited(isUnlimited: boolean): void;
  waitUntilUnlimited(signal: AbortSignal): Promise<void>;
  /** Restores the default limits. No connection may be open. */
  resetLimits(): void;
}

export function createConnectionPool(): ConnectionPool {
  const hostsByName = new Map<string, Host>();
  const unlimitedListeners = new Set<() => void>();
  let isUnlimited = false;

  function openConnection(host: Host): Connection {
    const { limit } = host;
    host.openCount += 1;
    return {
      reduceHostLimit() {
        host.limit = Math.min(host.limit, Math.ceil(limit / 2));
        return limit > 1;
      },
      release() {
        host.openCount -= 1;
        grantConnections(host);
      },
    };
  }

  function grantConnections(host: Host): void {
    while (
      host.waiters.length > 0 &&
      (isUnlimited || host.openCount < host.limit)
    ) {
      host.waiters.shift()?.(openConnection(host));
    }
  }

  function getHost(url: string): Host {
    const name = new URL(url).host;
    const host = hostsByName.get(name) ?? {
      limit: MAX_CONNECTIONS_PER_HOST,
      openCount: 0,
      waiters: [],
    };
    hostsByName.set(name, host);
    return host;
  }

  return {
    async acquireConnection(url, signal) {
      const host = getHost(url);
      const grant = new Promise<Connection>(resolve =>
        host.waiters.push(resolve),
      );
      grantConnections(host);
      try {
        return await raceWithAbort(grant, signal);
      } catch (error) {
        void grant.then(connection => connection.release());
        throw error;
      }
    },
    setUnlimited(value) {
      isUnlimited = value;
      if (isUnlimited) {
        hostsByName.forEach(grantConnections);
        unlimitedListeners.forEach(listener => listener());
        unlimitedListeners.clear();
      }
    },
    async waitUntilUnlimited(signal) {
      if (!isUnlimited) {
        await raceWithAbort(
          new Promise<void>(resolve => unlimitedListeners.add(resolve)),
          signal,
        );
      }
    },
    resetLimits() {
      hostsByName.clear();
      unlimitedListeners.clear();
    },
  };
}
