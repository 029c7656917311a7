import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tone: Tone; size?: number; isRound?: boolean };

export function IconTile({ icon, tone, size = 38, isRound }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, fill } = TONE_COLORS[tone];
  const borderRadius = isRound ? size / 2 : RADIUS.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
