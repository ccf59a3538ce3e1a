import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Like the preset's Modal mock, and also sends the dismiss event that iOS sends. */
export default function SimulatedModal({ visible, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisibleRef.current = visible;
  });
  return visible ? <View onRequestClose={onRequestClose}>{children}</View> : null;
}
