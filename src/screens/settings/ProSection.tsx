import { useAtomValue } from 'jotai/react';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { useTheme } from '../../theme/useTheme';
import { PurchaseNotice } from '../upgrade/PurchaseNotice';
import { usePurchaseAction } from '../upgrade/usePurchaseAction';

export function ProSection(): ReactElement {
  const { colors } = useTheme();
  const { openRoute } = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const { runningActionName, lastStatus, runAction } = usePurchaseAction();
  // Pro can arrive after the restore, from a pending purchase or from Upgrade.
  const isStatusOutdated = isPro && (lastStatus === 'pending' || lastStatus === 'notOwned');

  return (
    <>
      <CardList>
        {isPro ? (
          <ListRow icon={BadgeCheck} title="Pro is active" subtitle="Yours for life. Thank you." />
        ) : (
          <ListRow
            icon={Sparkles}
            title="Upgrade to Pro"
            subtitle="Free: one pet, policy and sent claim"
            onPress={() => openRoute({ name: 'upgrade' })}
          />
        )}
        <ListRow
          icon={RotateCcw}
          tone="neutral"
          title="Restore purchase"
          hasChevron={false}
          trailing={
            runningActionName && (
              <ActivityIndicator color={colors.accent} aria-label="Checking the store" />
            )
          }
          onPress={() => runAction('restore')}
        />
      </CardList>
      {!isStatusOutdated && <PurchaseNotice status={lastStatus} />}
    </>
  );
}
