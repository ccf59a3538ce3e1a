import { useCallback } from 'react';
import { useServices } from '../core/ServicesContext.js';

/** Returns `showSnackbar({ message, onUndo })`. A new snackbar replaces the visible one. */
export function useSnackbar() {
  const { snackbarStore } = useServices();
  return useCallback((snackbar) => snackbarStore.setState({ snackbar }), [snackbarStore]);
}
