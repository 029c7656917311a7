import { memo, type ReactElement, type ReactNode } from 'react';

import { ModalHeader } from '../components/ModalHeader';
import { useGuardedDismiss } from './dismissGuard';
import { getRouteOptions } from './routeOptions';
import type { Route } from './routes';
import type { RouteEntry } from './routeStack';
import { RouteKeyContext } from './useNavigation';

type RouteContentProps = { entry: RouteEntry; renderScreen: (route: Route) => ReactNode };

/** One entry's screen. The stack host draws a header only for a pushed entry, so others get one here. */
export const RouteContent = memo(function RouteContent({
  entry,
  renderScreen,
}: RouteContentProps): ReactElement {
  const requestDismiss = useGuardedDismiss();
  const { title, closeLabel } = getRouteOptions(entry.route);
  return (
    <RouteKeyContext value={entry.key}>
      {entry.presentation !== 'push' && (
        <ModalHeader
          title={title}
          closeLabel={closeLabel}
          onClose={() => void requestDismiss(entry.key)}
        />
      )}
      {renderScreen(entry.route)}
    </RouteKeyContext>
  );
});
