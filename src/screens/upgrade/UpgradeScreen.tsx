import { useAtomValue } from 'jotai/react';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useIsNarrowLayout } from '../../components/hooks/useIsNarrowLayout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { SPACING } from '../../theme/metrics';
import { ProBenefitList } from './ProBenefitList';
import { PurchaseNotice } from './PurchaseNotice';
import { UpgradeHeader } from './UpgradeHeader';
import { useProPrice } from './useProPrice';
import { usePurchaseAction } from './usePurchaseAction';

export function UpgradeScreen({ proFeature }: RouteParameters['upgrade']): ReactElement {
  const { openRoute, closeRoute } = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const isPro = useAtomValue(isProAtom);
  const { isLoading, localizedPrice, reloadPrice } = useProPrice();
  const { runningActionName, lastStatus, runAction, clearStatus } = usePurchaseAction();
  const isStoreUnavailable = !isLoading && localizedPrice === undefined;
  const status = lastStatus ?? (isStoreUnavailable ? 'storeUnavailable' : undefined);

  // Watching the entitlement also covers a pending purchase that completes while this is open.
  useEffect(() => {
    if (isPro) closeRoute();
  }, [isPro, closeRoute]);

  function retryStore(): void {
    clearStatus();
    reloadPrice();
  }

  const actions = (
    <>
      {status === undefined ? (
        <Text variant="secondaryStrong" align="center">
          Pay once and keep it for life
        </Text>
      ) : (
        <PurchaseNotice status={status} />
      )}
      {isStoreUnavailable ? (
        <Button variant="secondary" label="Try again" onPress={retryStore} />
      ) : (
        <Button
          variant={lastStatus === 'pending' ? 'secondary' : 'primary'}
          label={isLoading ? 'Getting the price' : `Buy Pro for ${localizedPrice}`}
          isLoading={isLoading || runningActionName === 'buy'}
          isDisabled={runningActionName === 'restore'}
          onPress={() => runAction('buy')}
        />
      )}
      <Button
        variant="plain"
        label="Restore purchase"
        isLoading={runningActionName === 'restore'}
        isDisabled={runningActionName === 'buy'}
        onPress={() => runAction('restore')}
      />
    </>
  );

  // On a small phone or with large text, fixed actions would leave too little of the screen to scroll.
  return (
    <Screen footer={isNarrow ? undefined : actions}>
      <UpgradeHeader proFeature={proFeature} />
      {isNarrow && actions}
      <ProBenefitList />
      <View>
        <Text variant="caption" color="secondaryText" align="center">
          A purchase belongs to the app store where you make it.
        </Text>
        <View style={styles.links}>
          <Button
            variant="plain"
            isCompact
            label="Terms of use"
            onPress={() => openRoute({ name: 'legalDocument', documentName: 'terms' })}
          />
          <Button
            variant="plain"
            isCompact
            label="Privacy policy"
            onPress={() => openRoute({ name: 'legalDocument', documentName: 'privacy' })}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
