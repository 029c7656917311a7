import { useCallback, useEffect, useRef, useState } from 'react';

import type { GridPhotoLibrary } from '../../services/photoLibrary';
import { useServices } from '../../services/ServicesContext';

type PhotoListState = {
  status: 'loading' | 'loaded' | 'failed';
  isAccessLimited: boolean;
  uris: string[];
  nextCursor?: string;
};

type PhotoPages = PhotoListState & {
  /** Loads the next page, or repeats the request that failed. */
  loadMorePhotos: () => void;
  editLimitedSelection: () => Promise<void>;
};

export function usePhotoPages(library: GridPhotoLibrary): PhotoPages {
  const { logger } = useServices();
  const [state, setState] = useState<PhotoListState>({
    status: 'loading',
    isAccessLimited: false,
    uris: [],
  });
  const latestRequestIdRef = useRef(0);

  /** Without `cursor`, the first page replaces the list. Only the latest request's answer is used. */
  const loadPage = useCallback(
    async (cursor?: string) => {
      latestRequestIdRef.current += 1;
      const requestId = latestRequestIdRef.current;
      setState((previous) => ({ ...previous, status: 'loading' }));
      try {
        const isAccessLimited = (await library.requestAccess()) === 'limited';
        const { uris, nextCursor } = await library.listPhotos(cursor);
        if (requestId !== latestRequestIdRef.current) return;
        setState((previous) => ({
          status: 'loaded',
          isAccessLimited,
          uris: cursor === undefined ? uris : [...previous.uris, ...uris],
          nextCursor,
        }));
      } catch (error) {
        logger.logError('photoLibrary.listFailed', error);
        setState((previous) => ({ ...previous, status: 'failed' }));
      }
    },
    [library, logger],
  );

  useEffect(() => void loadPage(), [loadPage]);

  function loadMorePhotos(): void {
    const hasNextPage = state.status === 'loaded' && state.nextCursor !== undefined;
    if (hasNextPage || state.status === 'failed') void loadPage(state.nextCursor);
  }

  async function editLimitedSelection(): Promise<void> {
    try {
      await library.editLimitedSelection();
    } catch (error) {
      logger.logError('photoLibrary.editSelectionFailed', error);
    }
    await loadPage();
  }

  return { ...state, loadMorePhotos, editLimitedSelection };
}
