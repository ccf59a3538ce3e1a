import { Text as NativeText } from 'react-native';
import { useTheme } from './theme/theme.js';
import { TYPOGRAPHY } from './theme/tokens.js';

/** `variant` is a key of TYPOGRAPHY and `color` a colour name of the theme. */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}) {
  const { colors, isRtl } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
