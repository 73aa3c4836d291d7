import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { API_URL } from './address';
import { learnServerTime } from './clock';
import { Unreachable } from './errors';
import { exchange, type Network } from './exchange';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_EVERY_MS = 10_000;

const useConnection = create(() => ({ online: true }));
let probing = false;

/** Whether our own server answers. netinfo only suggests when to ask it. */
export function useOnline(): boolean {
  return useConnection(({ online }) => online);
}

export function isOnline(): boolean {
  return useConnection.getState().online;
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe(({ online }, before) => {
    if (online && !before.online) listener();
  });
}

export const network: Network = {
  baseUrl: API_URL,
  fetch: (url, init) => fetch(url, init),
  onAnswer: (serverTime, roundTripMs) => {
    learnServerTime(serverTime, roundTripMs);
    useConnection.setState({ online: true });
  },
  // One slow call does not mean that the connection is gone.
  onSilence: () => void checkConnection(),
};

export async function checkConnection(): Promise<void> {
  if (probing) return;
  probing = true;
  try {
    await exchange(network, {
      call: { method: 'GET', path: '/health' },
      expects: 'json',
      timeoutMs: PROBE_TIMEOUT_MS,
    });
  } catch (error) {
    if (error instanceof Unreachable && error.reason === 'offline') {
      useConnection.setState({ online: false });
    }
  } finally {
    probing = false;
  }
}

/** Keeps the online state current while the app is open. */
export function watchConnection(): () => void {
  // Left on, netinfo would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopHints = NetInfo.addEventListener(checkConnection);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void checkConnection();
  });
  const timer = setInterval(() => {
    if (!isOnline()) void checkConnection();
  }, PROBE_EVERY_MS);
  return () => {
    stopHints();
    appState.remove();
    clearInterval(timer);
  };
}
