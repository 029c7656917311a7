import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { OpenSettingsButton } from '../common/OpenSettingsButton';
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
  if (problem.kind === 'failed') {
    return <Notice isAnnounced tone="danger" icon={TriangleAlert} message={problem.message} />;
  }
  return (
    <Notice isAnnounced tone="warning" icon={TriangleAlert} {...DENIED_TEXTS[problem.origin]}>
      <OpenSettingsButton />
    </Notice>
  );
}
