import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useNavigation } from '../../../navigation/useNavigation';
import { isProAtom } from '../../../state/entitlement/entitlementAtom';
import { packetRecordsAtom } from '../../../state/packet/packetRecordsAtom';
import { UnlockProButton } from '../../common/ProLockedState';
import { PacketLockedState } from '../../packet/PacketLockedState';
import { PacketNoLinesState } from '../../packet/PacketNoLinesState';
import { ClaimTabLayout } from '../ClaimTabLayout';
import { PacketOverview } from './PacketOverview';

export function PacketTab({ claimId }: { claimId: string }): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const records = useAtomValue(packetRecordsAtom(claimId));

  if (records === undefined) return null;
  if (!isPro) {
    return (
      <ClaimTabLayout footer={<UnlockProButton proFeature="appealPacket" />}>
        <PacketLockedState />
      </ClaimTabLayout>
    );
  }
  if (records.lines.length === 0) {
    return (
      <ClaimTabLayout>
        <PacketNoLinesState claimId={claimId} />
      </ClaimTabLayout>
    );
  }
  const openPacket = (): void => navigation.openRoute({ name: 'packet', claimId });
  return (
    <ClaimTabLayout footer={<Button label="Prepare packet" onPress={openPacket} />}>
      <PacketOverview records={records} onOpen={openPacket} />
    </ClaimTabLayout>
  );
}
