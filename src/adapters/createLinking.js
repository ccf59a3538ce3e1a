import { Linking } from 'react-native';

/** `publicBaseUrl` is the https origin of share links. */
export function createLinking(publicBaseUrl) {
  return {
    publicBaseUrl,
    openUrl: (url) => Linking.openURL(url),
    canOpenUrl: (url) => Linking.canOpenURL(url),
    openSettings: () => Linking.openSettings(),
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
