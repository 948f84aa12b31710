import { create } from 'zustand';
import { createSignal } from '@/utils/signal';

interface Connection {
  /** Whether the last attempt to reach the server over HTTP got there. */
  reachable: boolean;
  /** The socket has dropped or was refused, so what is on screen is no longer live. */
  socketDown: boolean;
}

export const useConnection = create<Connection>(() => ({ reachable: true, socketDown: false }));

const selectOnline = ({ reachable, socketDown }: Connection) => reachable && !socketDown;

export const useOnline = () => useConnection(selectOnline);
export const isOnline = () => selectOnline(useConnection.getState());

/** Fires whenever events may have been missed: on connecting, on regaining the network, on coming to the foreground. */
export const { subscribe: onResync, emit: requestResync } = createSignal();

export function setReachable(reachable: boolean): void {
  if (reachable === useConnection.getState().reachable) return;
  useConnection.setState({ reachable });
  if (isOnline()) requestResync();
}

export function setSocketDown(socketDown: boolean): void {
  useConnection.setState({ socketDown });
}
