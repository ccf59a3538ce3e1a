import { createStyles } from './theme/theme.js';
import { RADIUS, SPACING, TYPOGRAPHY } from './theme/tokens.js';

/** The frame and the text input that the fields share. */
export const useFieldStyles = createStyles(({ colors, isRtl }) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontSize: TYPOGRAPHY.rowTitle.fontSize,
    color: colors.text,
    textAlign: isRtl ? 'right' : 'left',
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.neutralContainer },
}));
