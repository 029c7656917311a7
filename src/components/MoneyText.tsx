import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MINUS_SIGN } from '../domain/money/formatMoney';
import { getTextStyle } from '../theme/typography';
import { useFontScale } from './hooks/useFontScale';
import { useFormatter } from './hooks/useFormatter';
import { Text, type TextProps } from './Text';

type MoneyTextProps = Pick<TextProps, 'variant' | 'color' | 'align'> & {
  amountCents: number;
  currency: string;
  hasPlusSign?: boolean;
};

const FIGURE_MARGIN = 64;
const DIGIT_WIDTH_PER_FONT_SIZE = 0.58;
const CENTS_FONT_SIZE_RATIO = 0.66;

/** An amount that is never truncated. The `figure` variant has smaller cents and shrinks to fit. */
export function MoneyText({
  amountCents,
  currency,
  hasPlusSign,
  variant = 'bodyStrong',
  ...props
}: MoneyTextProps): ReactElement {
  const amountText = useFormatter().formatMoney(amountCents, currency);
  const text = hasPlusSign && amountCents > 0 ? `+${amountText}` : amountText;
  const spokenText = text.replace(MINUS_SIGN, 'minus ');
  const { fontSize } = getTextStyle(variant, useFontScale());
  const screenWidth = useSafeAreaFrame().width;

  if (variant !== 'figure') {
    return (
      <Text variant={variant} aria-label={spokenText} style={styles.tabular} {...props}>
        {text}
      </Text>
    );
  }

  const fittedFontSize = Math.min(
    fontSize,
    (screenWidth - FIGURE_MARGIN) / (text.length * DIGIT_WIDTH_PER_FONT_SIZE),
  );
  const centsIndex = text.search(/[.,]\d\d(?!\d)/);
  return (
    <Text variant="figure" aria-label={spokenText} style={{ fontSize: fittedFontSize }} {...props}>
      {text.slice(0, centsIndex)}
      <Text
        variant="figure"
        color="secondaryText"
        style={[styles.cents, { fontSize: fittedFontSize * CENTS_FONT_SIZE_RATIO }]}
      >
        {text.slice(centsIndex)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  cents: { fontWeight: '600', letterSpacing: -0.8 },
});
