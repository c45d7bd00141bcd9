import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export const useFieldBoxStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalidBox: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
}));
