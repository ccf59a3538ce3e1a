import { View } from 'react-native';
import { SPACING } from './theme/tokens.js';

/** Lays its children out horizontally, centred vertically. */
export default function Row({ gap = SPACING.sm, isWrapping, style, ...viewProps }) {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap, gap }, style]}
      {...viewProps}
    />
  );
}
