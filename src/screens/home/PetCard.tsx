import { useAtomValue } from 'jotai/react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ClaimStatusCounts } from '../../components/ClaimStatusCounts';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { Icon } from '../../components/Icon';
import { PetAvatar } from '../../components/PetAvatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describePet } from '../../domain/format/describePet';
import { useNavigation } from '../../navigation/useNavigation';
import type { PetSummary } from '../../state/home/petSummariesAtom';
import { todayAtom } from '../../state/today/todayAtom';
import { SPACING } from '../../theme/metrics';
import { OpenDifferenceRow } from './OpenDifferenceRow';

export function PetCard({ summary }: { summary: PetSummary }): ReactElement {
  const navigation = useNavigation();
  const { pet, policyCount, claimCount, claimCountsByStatus, openDifferences } = summary;
  const isStacked = useIsStackedLayout();
  const description = describePet(pet, useAtomValue(todayAtom));

  return (
    <Card>
      <Touchable
        onPress={() => navigation.openRoute({ name: 'petDetail', petId: pet.id })}
        style={styles.summary}
      >
        <View style={styles.identity}>
          {!isStacked && <PetAvatar species={pet.species} photoUri={pet.photoUri} size={52} />}
          <View style={styles.texts}>
            <Text variant="section" numberOfLines={3}>
              {pet.name}
            </Text>
            {description !== '' && (
              <Text variant="secondary" color="secondaryText" numberOfLines={3}>
                {description}
              </Text>
            )}
          </View>
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </View>
        {claimCount > 0 ? (
          <ClaimStatusCounts countByStatus={claimCountsByStatus} />
        ) : (
          <Text variant="secondary" color="secondaryText">
            {policyCount === 0 ? 'No policy yet' : 'No claims yet'}
          </Text>
        )}
      </Touchable>
      {openDifferences.map((total) => (
        <OpenDifferenceRow key={total.currency} petId={pet.id} total={total} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
