import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 22,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      testID={`iconButton.${label}`}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
