import { createContext, useContext } from 'react';

/** The services of the entry point (see src/services), with `database` opened. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
