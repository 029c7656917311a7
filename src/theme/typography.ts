import type { TextStyle } from 'react-native';

type TypeStyle = {
  fontSize: number;
  lineHeight: number;
  fontWeight: TextStyle['fontWeight'];
  letterSpacing?: number;
  /** Large styles grow less than body text, as in the platforms' own type scales. */
  maxScale: number;
};

const TYPE_STYLES = {
  figure: { fontSize: 42, lineHeight: 48, fontWeight: '700', letterSpacing: -1.2, maxScale: 1.2 },
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8, maxScale: 1.25 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4, maxScale: 1.5 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2, maxScale: 1.8 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 2 },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', maxScale: 2 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400', maxScale: 2 },
  captionStrong: { fontSize: 12.5, lineHeight: 17, fontWeight: '600', maxScale: 2 },
  caption: { fontSize: 12.5, lineHeight: 17, fontWeight: '400', maxScale: 2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): TextStyle & { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight, fontWeight, letterSpacing, maxScale }: TypeStyle =
    TYPE_STYLES[variant];
  const scale = Math.min(fontScale, maxScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight, letterSpacing };
}
