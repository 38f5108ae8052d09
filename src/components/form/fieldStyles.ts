import { CARD_RADIUS, FONTS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/createStylesHook';

const FIELD_PADDING = 14;

/** The outlined box, with its label inside, that text fields and choice fields share. */
export const useFieldStyles = createStylesHook(theme => ({
  container: { gap: 4 },

  box: {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },

  focusedBox: { borderColor: theme.text, boxShadow: `0 0 0 1px ${theme.text}` },

  invalidBox: {
    borderColor: theme.danger,
    boxShadow: `0 0 0 1px ${theme.danger}`,
  },

  label: { paddingHorizontal: FIELD_PADDING, paddingTop: 7 },

  // The negative margin extends the input over its label, so that the whole box takes a tap.
  value: {
    marginTop: -24,
    paddingTop: 24,
    paddingBottom: 8,
    paddingHorizontal: FIELD_PADDING,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: theme.text,
  },

  // Text that scrolls would run under the label, so this input starts below it.
  multilineValue: {
    minHeight: 76,
    marginTop: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
}));
