import { useAtomValue, useSetAtom } from 'jotai/react';
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from 'react';

import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import type { ClaimTab, RouteParameters } from '../../navigation/routes';
import { claimAtom } from '../../state/records/recordAtoms';
import { ClaimHeader } from './ClaimHeader';
import { ClaimTabHeadersContext } from './ClaimTabLayout';
import { EvidenceTab } from './evidence/EvidenceTab';
import { LinesTab } from './lines/LinesTab';
import { MathTab } from './math/MathTab';
import { PacketTab } from './packet/PacketTab';
import { TimelineTab } from './timeline/TimelineTab';
import { undoOfferAtom } from './undoOfferAtom';

const TAB_OPTIONS: Option<ClaimTab>[] = [
  { value: 'lines', label: 'Lines' },
  { value: 'math', label: 'Math' },
  { value: 'timeline', label: 'Timeline' },
  { value: 'evidence', label: 'Evidence' },
  { value: 'packet', label: 'Packet' },
];

const TAB_COMPONENTS: Record<ClaimTab, ComponentType<{ claimId: string }>> = {
  lines: LinesTab,
  math: MathTab,
  timeline: TimelineTab,
  evidence: EvidenceTab,
  packet: PacketTab,
};

export function ClaimDetailScreen({
  claimId,
  initialTab = 'lines',
}: RouteParameters['claimDetail']): ReactElement | null {
  const claim = useAtomValue(claimAtom(claimId));
  const setUndoOffer = useSetAtom(undoOfferAtom);
  const [tab, setTab] = useState(initialTab);
  const headerOffsetRef = useRef(0);
  // An offer belongs to the claim and tab that made it.
  useEffect(() => {
    setUndoOffer(undefined);
    return () => setUndoOffer(undefined);
  }, [setUndoOffer, tab]);
  if (claim === undefined) return null;

  const TabComponent = TAB_COMPONENTS[tab];
  const headers = {
    header: <ClaimHeader claimId={claimId} />,
    headerOffsetRef,
    stickyHeader: (
      <SegmentedControl
        role="tab"
        label="Claim sections"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
      />
    ),
  };
  return (
    <ClaimTabHeadersContext value={headers}>
      <TabComponent claimId={claimId} />
    </ClaimTabHeadersContext>
  );
}
