import { type RefObject, useEffect, useRef } from 'react';

/** Tells an asynchronous task whether the component that started it is still on screen. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
