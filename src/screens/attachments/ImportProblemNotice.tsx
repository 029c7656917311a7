import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import type { ImageOrigin, ImportProblem } from './useAttachmentImport';

const DENIED_TEXTS: Record<ImageOrigin, { title: string; message: string }> = {
  photos: {
    title: 'Photo access is off',
    message:
      'The app needs access to copy the photos you choose. They stay on this phone. You can still save without a photo.',
  },
  camera: {
    title: 'Camera access is off',
    message:
      'The app needs the camera to take the photo. It stays on this phone. You can still save without a photo.',
  },
};

export function ImportProblemNotice({ problem }: { problem: ImportProblem }): ReactElement {
  const { linkOpener, logger, toaster } = useServices();

  async function openSettings(): Promise<void> {
    try {
      await linkOpener.openAppSettings();
    } catch (error) {
      logger.logError('linkOpener.settingsFailed', error);
      toaster.showError('Settings didn’t open');
    }
  }

  if (problem.kind === 'failed') {
    return <Notice isAnnounced tone="danger" icon={TriangleAlert} message={problem.message} />;
  }
  return (
    <Notice isAnnounced tone="warning" icon={TriangleAlert} {...DENIED_TEXTS[problem.origin]}>
      <Button variant="plain" isCompact label="Open Settings" onPress={openSettings} />
    </Notice>
  );
}
