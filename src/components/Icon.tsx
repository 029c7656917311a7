import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { useFontScale } from './hooks/useFontScale';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

const MAX_ICON_SCALE = 1.3;

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: IconComponent, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  const scale = Math.min(Math.max(useFontScale(), 1), MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <IconComponent color={colors[color]} size={size * scale} strokeWidth={2} />
    </View>
  );
}
