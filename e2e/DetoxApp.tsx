import { type ReactElement, useEffect, useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { DEVICE_SETUPS } from '../test/acceptance/appDriver';
import { createDetoxLaunch, type DetoxLaunch } from './createDetoxLaunch';
import { DeviceStateButton } from './DeviceStateButton';

/** Starts the app once the driver has pressed the button of a `DeviceSetup`. */
export function DetoxApp({ nativeServices }: { nativeServices: Services }): ReactElement {
  const [launch, setLaunch] = useState<DetoxLaunch>();
  useEffect(() => nativeServices.appLifecycle.hideSplashScreen(), [nativeServices]);

  if (launch !== undefined) {
    return (
      <>
        <App services={launch.services} />
        <DeviceStateButton readDeviceState={launch.readDeviceState} />
      </>
    );
  }
  return (
    <View style={styles.setupList}>
      {DEVICE_SETUPS.map((setup) => (
        <Button
          key={setup}
          testID={`detox.setup.${setup}`}
          title={setup}
          onPress={() => setLaunch(createDetoxLaunch(nativeServices, setup))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ setupList: { flex: 1, justifyContent: 'center', gap: 16 } });
