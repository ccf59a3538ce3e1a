import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters, stores and services that `createServices` built for this app instance. */
export function useServices() {
  return useContext(ServicesContext);
}
