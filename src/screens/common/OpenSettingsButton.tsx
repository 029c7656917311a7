import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';

/** Opens the app's page in the system settings, for a notice about a denied permission. */
export function OpenSettingsButton(): ReactElement {
  const { linkOpener, logger, toaster } = useServices();

  async function openSettings(): Promise<void> {
    try {
      await linkOpener.openAppSettings();
    } catch (error) {
      logger.logError('linkOpener.settingsFailed', error);
      toaster.showError('Settings didn’t open');
    }
  }

  return <Button variant="plain" isCompact label="Open Settings" onPress={openSettings} />;
}
