/** Only these paths open a screen: a share link, and the link of the invitation page. */
export function createLinkingOptions(linking) {
  return {
    prefixes: ['wayside://', linking.publicBaseUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: { Trips: 'trips' } }, SharedTrip: 't/:token' },
    },
    getInitialURL: linking.getInitialUrl,
    subscribe: linking.subscribe,
  };
}
