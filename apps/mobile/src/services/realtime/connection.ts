import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;
const FIRST_RECONNECTION_DELAY_MS = 1_000;

export interface RealtimeEvent {
  name: string;
  circleId: string | null;
}

interface ConnectionOptions {
  apiUrl: string;
  getAccessToken: () => string | undefined;
  /** Called when the server refuses the token, before the next attempt. */
  renewAccessToken: () => Promise<unknown>;
  onEvent: (event: RealtimeEvent) => void;
  /** Called whenever events may have been missed. */
  onResync: () => void;
}

export interface RealtimeConnection {
  /** Sets the circles whose events the connection receives, now and after each reconnection. */
  joinCircles: (circleIds: string[]) => void;
  reconnect: () => void;
  close: () => void;
}

export function openRealtimeConnection(options: ConnectionOptions): RealtimeConnection {
  const socket = io(options.apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: FIRST_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: options.getAccessToken() }),
  });
  let joinedCircleIds: string[] = [];
  let refusalDelayMs = FIRST_RECONNECTION_DELAY_MS;
  let refusalTimer: ReturnType<typeof setTimeout> | undefined;

  async function joinRooms(circleIds: string[]): Promise<void> {
    await Promise.allSettled(
      circleIds.map((circleId) => socket.emitWithAck('circle:join', { circleId }))
    );
    options.onResync();
  }

  // Socket.IO reconnects by itself after a network failure, but not after the server refuses it.
  function retryAfterRefusal(): void {
    if (socket.active) {
      return;
    }
    options.renewAccessToken().catch(() => {});
    refusalTimer = setTimeout(() => socket.connect(), refusalDelayMs);
    refusalDelayMs = Math.min(refusalDelayMs * 2, MAX_RECONNECTION_DELAY_MS);
  }

  socket.on('connect', () => {
    refusalDelayMs = FIRST_RECONNECTION_DELAY_MS;
    void joinRooms(joinedCircleIds);
  });
  socket.on('connect_error', retryAfterRefusal);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && retryAfterRefusal());
  socket.on('resync', options.onResync);
  socket.onAny((name: string, payload?: { circleId: string | null }) =>
    options.onEvent({ name, circleId: payload?.circleId ?? null })
  );

  return {
    joinCircles: (circleIds) => {
      const newCircleIds = circleIds.filter((circleId) => !joinedCircleIds.includes(circleId));
      joinedCircleIds = circleIds;
      if (socket.connected && newCircleIds.length > 0) {
        void joinRooms(newCircleIds);
      }
    },
    reconnect: () => {
      clearTimeout(refusalTimer);
      socket.disconnect().connect();
    },
    close: () => {
      clearTimeout(refusalTimer);
      socket.disconnect();
    },
  };
}
