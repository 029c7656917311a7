import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { getTextStyle, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { useFontScale } from './hooks/useFontScale';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = getTextStyle(variant, useFontScale());
  return (
    <NativeText
      // getTextStyle has already applied the font scale.
      allowFontScaling={false}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
