import { makeStyles } from './theme';

/** The box that text inputs, selects and date inputs share. */
export const useControlStyles = makeStyles(({ colors, space, radius, sizes }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
    backgroundColor: colors.input,
  },
  compact: { minHeight: sizes.target },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { opacity: 0.55 },
}));
