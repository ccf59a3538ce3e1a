import Ionicons from '@expo/vector-icons/Ionicons.js';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';
import { useTheme } from './theme/theme.js';

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

const MATERIAL_PREFIX = 'material:';
const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/**
 * A decorative glyph. `name` is an Ionicons name, or `material:` and a MaterialCommunityIcons
 * name. `color` is a colour name of the theme, or a colour value.
 */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors, isRtl } = useTheme();
  const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialCommunityIcons : Ionicons;
  return (
    <IconSet
      aria-hidden
      name={name.replace(MATERIAL_PREFIX, '')}
      size={size}
      color={colors[color] ?? color}
      style={[isRtl && DIRECTIONAL_NAME_PATTERN.test(name) && MIRRORED_STYLE, style]}
    />
  );
}
