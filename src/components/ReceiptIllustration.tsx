import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

type ReceiptIllustrationProps = { icon: LucideIcon; size: number; hasCheckMark?: boolean };

const VIEW_BOX_SIZE = 200;
const ICON_BOX = { left: 142, top: 122, size: 40 };
const RECEIPT_ROWS = [
  { y: 56, width: 52 },
  { y: 80, width: 40 },
  { y: 104, width: 48 },
];

/** A receipt in a circle, with `icon` on a badge. */
export function ReceiptIllustration({
  icon: Glyph,
  size,
  hasCheckMark,
}: ReceiptIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={100} cy={100} r={98} fill={colors.accentFill} />
        <G transform="rotate(-7 100 100)">
          <Path
            d="M52 28h96a10 10 0 0 1 10 10v136l-14.5-11-14.5 11-14.5-11-14.5 11-14.5-11-14.5 11-14.5-11-14.5 11v-136a10 10 0 0 1 10-10z"
            fill={colors.raisedSurface}
          />
          {RECEIPT_ROWS.map(({ y, width }) => (
            <G key={y} fill={colors.controlOutline} opacity={0.3}>
              <Rect x={58} y={y} width={width} height={8} rx={4} />
              <Rect x={122} y={y} width={20} height={8} rx={4} />
            </G>
          ))}
          <Rect x={58} y={132} width={40} height={9} rx={4.5} fill={colors.accent} />
        </G>
        {hasCheckMark && (
          <>
            <Circle cx={28} cy={52} r={19} fill="#E8B650" />
            <Path
              d="M20 52l6 6 11-12"
              fill="none"
              stroke="#15211D"
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
        <Circle cx={162} cy={142} r={37} fill={colors.accent} />
      </Svg>
      <View style={[styles.icon, { left: ICON_BOX.left * scale, top: ICON_BOX.top * scale }]}>
        <Glyph color={colors.onAccent} size={ICON_BOX.size * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute' },
});
