import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../core/ServicesContext.js';

/**
 * Returns `requireAccount(action)`. With an account it runs `action` at once. A guest is sent to
 * sign-in, and `action` runs after that screen closes, unless the guest leaves it. So `action`
 * must not rely on session values from the render that created it.
 */
export function useRequireAccount() {
  const navigation = useNavigation();
  const { sessionStore, deferredActionStore } = useServices();
  return useCallback(
    (action) => {
      if (sessionStore.getState().user) return action();
      deferredActionStore.setState({ action });
      return navigation.navigate('SignIn');
    },
    [navigation, sessionStore, deferredActionStore],
  );
}
