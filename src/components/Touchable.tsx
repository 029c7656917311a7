import { createContext, type ReactElement, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export const IsInStickyHeaderContext = createContext(false);

// React Native measures a control in a stuck header at its unscrolled position, and cancels the
// press when the finger moves outside that rectangle. This extends it down to the finger.
const STICKY_PRESS_RETENTION_OFFSET = {
  top: 20,
  left: 20,
  right: 20,
  bottom: Number.MAX_SAFE_INTEGER,
};

/** The base of every control: a full-size target with a role and a pressed state. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  const isInStickyHeader = useContext(IsInStickyHeaderContext);
  return (
    <Pressable
      role={role}
      pressRetentionOffset={isInStickyHeader ? STICKY_PRESS_RETENTION_OFFSET : undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
