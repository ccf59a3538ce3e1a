import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../ui/Touchable.js';
import BaseMap from '../../ui/map/BaseMap.js';

/** A map inside scrolling content. It follows `camera`, takes no gestures, and acts as a button. */
export default function StaticMap({ camera, insets, label, onPress, style, children }) {
  const mapRef = useRef(null);
  const { lat, lon, zoom } = camera;
  useEffect(() => {
    mapRef.current.moveCamera({ lat, lon, zoom });
  }, [lat, lon, zoom]);

  return (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      <View aria-hidden style={styles.map}>
        <BaseMap ref={mapRef} initialCamera={camera} insets={insets} isInteractive={false}>
          {children}
        </BaseMap>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });
