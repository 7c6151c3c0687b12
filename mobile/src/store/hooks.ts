import type { ServerEventName, ServerEventPayload } from '@padel/contract';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Socket } from 'socket.io-client';
import { isOnline, onNetworkChange } from '@/lib/network';
import { socket, type AppSocket } from '@/lib/socket';
import type { AppDispatch, AppState } from './reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useOnline(): boolean {
  return useSyncExternalStore(onNetworkChange, isOnline);
}

type EventName = ServerEventName | 'connect' | 'disconnect';
type Payload<Name extends EventName> = Name extends ServerEventName ? ServerEventPayload<Name> : unknown;

/** Listens while the component is mounted, on the player's socket unless another is given. */
export function useSocketEvent<Name extends EventName>(
  name: Name,
  listener: (payload: Payload<Name>) => void,
  source: AppSocket = socket,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const untyped: Socket = source;
    const forward = (payload: Payload<Name>): void => onEvent(payload);
    untyped.on<string>(name, forward);
    return () => void untyped.off<string>(name, forward);
  }, [name, source]);
}
