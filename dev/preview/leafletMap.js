import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { normalizeLongitude } from '../../functions/domain/geometry.js';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '../../src/adapters/map/mapStyles.js';
import { createBaseLayer } from './createBaseLayer.js';

const MapContext = createContext(null);
const MAP_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0,
  fadeAnimation: false,
  minZoom: 2,
  maxZoom: 20,
  worldCopyJump: true,
};

function toPoint({ lat, lng }) {
  return { lat, lon: normalizeLongitude(lng) };
}

/** Returns the position `offset` pixels below `latLng`. */
function shiftDown(map, latLng, zoom, offset) {
  return map.unproject(map.project(latLng, zoom).add([0, offset]), zoom);
}

function LeafletMapView({
  ref,
  initialCamera,
  insets,
  isInteractive,
  isDark,
  onCameraChange,
  onPress,
  onLongPress,
  style,
  testID,
  children,
}) {
  const containerRef = useRef(null);
  const isGestureRef = useRef(false);
  const [map, setMap] = useState(null);
  const [requestedCamera, setRequestedCamera] = useState(initialCamera);
  const colors = isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const centerOffset = (insets.bottom - insets.top) / 2;

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera) => setRequestedCamera({ ...camera }) }),
    [],
  );

  const showCamera = useEffectEvent(
    (leafletMap, { lat, lon, zoom = leafletMap.getZoom() ?? initialCamera.zoom }) => {
      isGestureRef.current = false;
      leafletMap.setView(shiftDown(leafletMap, [lat, lon], zoom, centerOffset), zoom, {
        animate: false,
      });
    },
  );
  const handleEvent = useEffectEvent(({ type, target, latlng }) => {
    if (type === 'click') onPress?.(toPoint(latlng));
    if (type === 'contextmenu') onLongPress?.(toPoint(latlng));
    if (type !== 'moveend') return;
    const zoom = target.getZoom();
    const center = toPoint(shiftDown(target, target.getCenter(), zoom, -centerOffset));
    onCameraChange?.({ ...center, zoom }, { isGesture: isGestureRef.current });
  });

  useEffect(() => {
    const container = containerRef.current;
    const leafletMap = Leaflet.map(container, {
      ...MAP_OPTIONS,
      dragging: isInteractive,
      scrollWheelZoom: isInteractive,
      trackResize: false,
    });
    leafletMap.on('click contextmenu moveend', (event) => handleEvent(event));
    leafletMap.on('dragstart', () => (isGestureRef.current = true));
    // A hidden screen has no size, and must not move the camera.
    const observer = new ResizeObserver(
      () => container.clientWidth > 0 && leafletMap.invalidateSize(),
    );
    observer.observe(container);
    setMap(leafletMap);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    if (map) showCamera(map, requestedCamera);
  }, [map, requestedCamera]);

  useEffect(() => {
    const layer = map && createBaseLayer(colors).addTo(map);
    return () => layer?.remove();
  }, [map, colors]);

  return (
    <View style={style} testID={testID}>
      <div
        ref={containerRef}
        dir="ltr"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.land }}
      />
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}

function LeafletMarker({
  point,
  width,
  height,
  anchor,
  zIndex = 0,
  onPress,
  onDragEnd,
  accessibilityLabel,
  testID,
  children,
}) {
  const map = useContext(MapContext);
  const [element] = useState(() => document.createElement('div'));
  const isDraggable = Boolean(onDragEnd);
  const handleEvent = useEffectEvent(({ type, target }) =>
    type === 'click' ? onPress?.() : onDragEnd(toPoint(target.getLatLng())),
  );

  useEffect(() => {
    const icon = Leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width * anchor.x, height * anchor.y],
    });
    const marker = Leaflet.marker([point.lat, point.lon], {
      icon,
      keyboard: false,
      draggable: isDraggable,
      zIndexOffset: zIndex * 1000,
    });
    marker.on('click dragend', (event) => handleEvent(event)).addTo(map);
    return () => marker.remove();
  }, [map, element, point.lat, point.lon, width, height, anchor.x, anchor.y, zIndex, isDraggable]);

  return createPortal(
    <View
      aria-label={accessibilityLabel}
      testID={testID}
      style={{ width, height, alignItems: 'center', justifyContent: 'center' }}
    >
      {children}
    </View>,
    element,
  );
}

function LeafletPolyline({ points, color }) {
  const map = useContext(MapContext);
  useEffect(() => {
    const latLngs = points.map(({ lat, lon }) => [lat, lon]);
    const line = Leaflet.polyline(latLngs, {
      color,
      weight: 3,
      dashArray: '2 7',
      interactive: false,
    }).addTo(map);
    return () => line.remove();
  }, [map, points, color]);
  return null;
}

/** The preview's stand-in for the map adapter. A right click is a long press. */
export const leafletMap = {
  MapView: LeafletMapView,
  Marker: LeafletMarker,
  Polyline: LeafletPolyline,
};
