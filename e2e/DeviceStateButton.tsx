import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { DetoxLaunch } from './createDetoxLaunch';

/**
 * Passes the device state to the driver, which can read only views. One press puts the state in the
 * button's label as JSON, and the next clears it.
 */
export function DeviceStateButton({
  readDeviceState,
}: Pick<DetoxLaunch, 'readDeviceState'>): ReactElement {
  const [stateJson, setStateJson] = useState<string>();

  async function toggleState(): Promise<void> {
    setStateJson(stateJson === undefined ? JSON.stringify(await readDeviceState()) : undefined);
  }

  return (
    <Pressable
      testID={stateJson === undefined ? 'detox.readState' : 'detox.state'}
      aria-label={stateJson}
      onPress={toggleState}
      style={styles.button}
    />
  );
}

// It fits in the 16-point margin of the screens, so it covers no content.
const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '60%',
    left: 0,
    width: 14,
    height: 44,
    backgroundColor: 'gray',
  },
});
