import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** Returns the result of `createFormatters` for the active language and distance units. */
export function useFormatters() {
  return useContext(FormattersContext);
}
