import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useNavigation } from '../../../navigation/useNavigation';
import { isProAtom } from '../../../state/entitlement/entitlementAtom';
import { claimBundleAtom } from '../../../state/records/reconciliationAtoms';
import { UnlockProButton } from '../../common/ProLockedState';
import { PacketLockedState } from '../../packet/PacketLockedState';
import { PacketNoLinesState } from '../../packet/PacketNoLinesState';
import { ClaimTabLayout } from '../ClaimTabLayout';
import { PacketOverview } from './PacketOverview';

export function PacketTab({ claimId }: { claimId: string }): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));

  if (bundle === undefined) return null;
  if (!isPro) {
    return (
      <ClaimTabLayout footer={<UnlockProButton proFeature="appealPacket" />}>
        <PacketLockedState />
      </ClaimTabLayout>
    );
  }
  if (bundle.lines.length === 0) {
    return (
      <ClaimTabLayout>
        <PacketNoLinesState claimId={claimId} />
      </ClaimTabLayout>
    );
  }
  return (
    <ClaimTabLayout
      footer={
        <Button
          label="Prepare packet"
          onPress={() => navigation.openRoute({ name: 'packet', claimId })}
        />
      }
    >
      <PacketOverview bundle={bundle} />
    </ClaimTabLayout>
  );
}
