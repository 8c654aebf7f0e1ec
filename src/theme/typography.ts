import { StyleSheet } from 'react-native';

// Android finds a font by its file name and iOS by its PostScript name: these are both.
const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';
const HEAVY = 'Inter-ExtraBold';

export const typography = StyleSheet.create({
  giant: { fontFamily: HEAVY, fontSize: 64, lineHeight: 72, letterSpacing: -2 },
  display: {
    fontFamily: HEAVY,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1.2,
  },
  large: {
    fontFamily: HEAVY,
    fontSize: 32,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  pageTitle: {
    fontFamily: HEAVY,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: HEAVY, fontSize: 21, lineHeight: 27 },
  strong: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  tag: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  kicker: {
    fontFamily: SEMIBOLD,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  /** For tab labels and chart axes alone. */
  caption: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
});
