import { createStyles } from './theme/theme.js';
import { RADIUS, SPACING } from './theme/tokens.js';

/** The frame that TextField and SelectField share. */
export const useFieldStyles = createStyles(({ colors }) => ({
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
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.neutralContainer },
}));
