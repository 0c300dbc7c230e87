import { createThemedStyles, radii, sizes, spacing } from '../../themes';

/** The filled box that text, select and stepper inputs share. */
export const useInputStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
}));
