import MapView from 'react-native-maps';

const MAP_WIDTH = 390;

export function toRegion({ lat, lon, zoom }) {
  const longitudeDelta = (360 * MAP_WIDTH) / (256 * 2 ** zoom);
  return { latitude: lat, longitude: lon, latitudeDelta: longitudeDelta * 2, longitudeDelta };
}

/** Plays the native half of react-native-maps: a map becomes ready, and reports each camera move. */
export function simulateNativeMap() {
  const zoomsByMap = new WeakMap();

  function reportCamera({ center, zoom = zoomsByMap.get(this) }) {
    zoomsByMap.set(this, zoom);
    const region = toRegion({ lat: center.latitude, lon: center.longitude, zoom });
    setTimeout(() => this.props.onRegionChangeComplete(region, { isGesture: false }));
  }

  Object.assign(MapView.prototype, {
    animateCamera: reportCamera,
    setCamera: reportCamera,
    componentDidMount() {
      zoomsByMap.set(this, this.props.initialCamera.zoom);
      this._onMapReady();
    },
  });
}
