import { Text as NativeText } from 'react-native';
import { useTheme } from './theme/theme.js';
import { MAX_FONT_SCALE, TYPOGRAPHY } from './theme/tokens.js';

// Coordinates, or a scoped package name.
const LEFT_TO_RIGHT_PATTERN = /^(-?[\d.]+, -?[\d.]+|@[\w/-]+)$/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** A right-to-left paragraph would swap latitude and longitude and move a leading `-` or `@`. */
function preserveTextOrder(content) {
  const isLeftToRight = typeof content === 'string' && LEFT_TO_RIGHT_PATTERN.test(content);
  return isLeftToRight ? LEFT_TO_RIGHT_MARK + content : content;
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
      {isRtl ? preserveTextOrder(children) : children}
    </NativeText>
  );
}
