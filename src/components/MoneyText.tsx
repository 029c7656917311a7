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

const HORIZONTAL_MARGIN = 64;
const CENTS_FONT_SIZE_RATIO = 0.66;
const DIGIT_WIDTH_PER_FONT_SIZE = { figure: 0.58, tabular: 0.64 };

/** An amount that shrinks to fit the screen and is never truncated. The `figure` variant has smaller cents. */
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
  const availableWidth = useSafeAreaFrame().width - HORIZONTAL_MARGIN;
  const digitWidth = DIGIT_WIDTH_PER_FONT_SIZE[variant === 'figure' ? 'figure' : 'tabular'];
  const fittedFontSize = Math.min(fontSize, availableWidth / (text.length * digitWidth));

  if (variant !== 'figure') {
    return (
      <Text
        variant={variant}
        aria-label={spokenText}
        style={[styles.tabular, { fontSize: fittedFontSize }]}
        {...props}
      >
        {text}
      </Text>
    );
  }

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
