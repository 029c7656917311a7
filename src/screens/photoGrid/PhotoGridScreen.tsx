import type { ReactElement } from 'react';

import type { RouteParameters } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { PhotoGrid } from './PhotoGrid';

/** Opened only where the photo library has no picker of its own, after access was granted. */
export function PhotoGridScreen(props: RouteParameters['photoGrid']): ReactElement | null {
  const { photoLibrary } = useServices();
  return photoLibrary.kind === 'grid' ? <PhotoGrid library={photoLibrary} {...props} /> : null;
}
