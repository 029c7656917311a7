import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { PetAvatar } from '../../components/PetAvatar';
import { Text } from '../../components/Text';
import { describePet } from '../../domain/format/describePet';
import type { Pet } from '../../domain/records/pet';
import { todayAtom } from '../../state/today/todayAtom';
import { SPACING } from '../../theme/metrics';

const MAX_TITLE_NAME_LENGTH = 14;

export function PetHeader({ pet }: { pet: Pet }): ReactElement {
  const isStacked = useIsStackedLayout();
  const description = describePet(pet, useAtomValue(todayAtom));
  return (
    <View style={styles.header}>
      {!isStacked && <PetAvatar species={pet.species} photoUri={pet.photoUri} size={68} />}
      <View style={styles.texts}>
        <Text
          variant={pet.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={3}
        >
          {pet.name}
        </Text>
        {description !== '' && (
          <Text variant="secondary" color="secondaryText" numberOfLines={3}>
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.xs },
  texts: { flex: 1 },
});
