import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from './services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('This component must be inside a CoreProvider.');
  return services;
}

export function useDevice() {
  return useServices().device;
}

/** Whether our own server can be reached, whatever the signal bars say. */
export function useOnline() {
  return useStore(useServices().http.connection.store, (state) => state.online);
}
