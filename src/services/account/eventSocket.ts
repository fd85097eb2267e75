import type { AppServices } from '../interfaces/appServices';
import { runInBackground } from '../runInBackground';
import type { Session } from './session';

/** 'ready' follows every connection. Events sent while disconnected are lost, so it must prompt a refetch. */
export type ServerEventType = 'ready' | 'usage_changed' | 'entitlement_changed' | 'sync_changed';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const INVALID_CREDENTIALS_CLOSE_CODE = 1008;

/** Keeps a WebSocket to the server open with the current credentials. Returns a function that closes it. */
export function connectEventSocket(
  { http, openWebSocket }: Pick<AppServices, 'http' | 'openWebSocket'>,
  session: Session,
  onEvent: (type: ServerEventType) => void,
): () => void {
  const url = http.getUri({ url: '/events' }).replace(/^http/, 'ws');
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: WebSocket | undefined;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  }

  function connect(): void {
    disconnect();
    const credentials = session.credentials.getValue();
    const newSocket = openWebSocket(url);
    socket = newSocket;
    newSocket.onopen = () =>
      newSocket.send(JSON.stringify({ device_id: session.deviceId, access_token: credentials?.access_token }));
    newSocket.onmessage = message => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onEvent((JSON.parse(String(message.data)) as { type: ServerEventType }).type);
    };
    newSocket.onclose = ({ code }) => {
      if (code === INVALID_CREDENTIALS_CLOSE_CODE && credentials)
        runInBackground(session.refreshCredentials(credentials));
      // The random factor spreads out the phones that a server restart disconnects together.
      reconnectTimer = setTimeout(connect, reconnectDelayMs * (1 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  const unsubscribe = session.credentials.subscribe(connect);
  return () => {
    unsubscribe();
    disconnect();
  };
}
