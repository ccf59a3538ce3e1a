import { Text as NativeText } from 'react-native';
import { useTheme } from './theme/theme.js';
import { MAX_FONT_SCALE, TYPOGRAPHY } from './theme/tokens.js';

const COORDINATES_PATTERN = /^-?[\d.]+, -?[\d.]+$/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** A right-to-left paragraph would swap latitude and longitude and move their minus signs. */
function preserveCoordinateOrder(content) {
  const isCoordinates = typeof content === 'string' && COORDINATES_PATTERN.test(content);
  return isCoordinates ? LEFT_TO_RIGHT_MARK + content : content;
}

/** `variant` is a key of TYPOGRAPHY and `color` a colour name of the theme. */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}) {
  const { colors, isRtl } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {isRtl ? preserveCoordinateOrder(children) : children}
    </NativeText>
  );
}
