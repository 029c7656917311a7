import { useAtomValue, useSetAtom } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import type { ReactElement, ReactNode } from 'react';

import { getClaimTitle } from '../domain/format/labels';
import { useServices } from '../services/ServicesContext';
import { claimAtom } from '../state/records/recordAtoms';
import { useGuardedDismiss } from './dismissGuard';
import { RouteContent } from './RouteContent';
import { getRouteOptions } from './routeOptions';
import type { Route } from './routes';
import { closeEntriesAtom, routeStackAtom } from './routeStack';

type RouteStackViewProps = {
  renderScreen: (route: Route) => ReactNode;
  renderHeaderActions: (route: Route) => ReactNode;
};

const titledEntriesAtom = atom((get) =>
  get(routeStackAtom).map((entry) => {
    const { route } = entry;
    const claim = route.name === 'claimDetail' ? get(claimAtom(route.claimId)) : undefined;
    return {
      entry,
      title: claim === undefined ? getRouteOptions(route).title : getClaimTitle(claim),
    };
  }),
);

export function RouteStackView({
  renderScreen,
  renderHeaderActions,
}: RouteStackViewProps): ReactElement {
  const { StackHost } = useServices();
  const closeEntries = useSetAtom(closeEntriesAtom);
  const requestDismiss = useGuardedDismiss();

  const entries = useAtomValue(titledEntriesAtom).map(({ entry, title }) => ({
    key: entry.key,
    title,
    presentation: entry.presentation,
    headerActions: renderHeaderActions(entry.route),
    content: <RouteContent entry={entry} renderScreen={renderScreen} />,
  }));

  return (
    <StackHost
      entries={entries}
      onDismiss={(key) => closeEntries((entry) => entry.key === key)}
      onDismissRequest={(key) => void requestDismiss(key)}
    />
  );
}
