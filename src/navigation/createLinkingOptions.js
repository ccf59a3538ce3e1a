/** Only these paths open a screen: a share link, and the link of the invitation page. */
export function createLinkingOptions(linking) {
  return {
    prefixes: ['wayside://', linking.publicBaseUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: { Trips: 'trips' } }, SharedTrip: 't/:token' },
    },
    // React Navigation derives a route from any other path; none may take parameters from a URL.
    filter: (url) => /\/(t\/[^/]+\/?|trips)([?#].*)?$/.test(url),
    getInitialURL: linking.getInitialUrl,
    subscribe: linking.subscribe,
  };
}
