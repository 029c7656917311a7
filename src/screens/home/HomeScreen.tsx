import { useAtomValue } from 'jotai/react';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNavigation } from '../../navigation/useNavigation';
import { petSummariesAtom } from '../../state/home/petSummariesAtom';
import { SPACING } from '../../theme/metrics';
import { useOpenEditor } from '../common/useOpenEditor';
import { DueItemList } from './DueItemList';
import { ExportPrompt } from './ExportPrompt';
import { PetCard } from './PetCard';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { openNewPet, openNewPolicy } = useOpenEditor();
  const summaries = useAtomValue(petSummariesAtom);
  const [firstSummary] = summaries;

  if (firstSummary === undefined) {
    return (
      <Screen
        footer={
          <>
            <Button icon={Plus} label="Add pet" onPress={openNewPet} />
            <Button
              variant="plain"
              label="Restore backup"
              onPress={() => navigation.openRoute({ name: 'backupRestore' })}
            />
          </>
        }
      >
        <ReadOnlyNotice />
        <EmptyState
          icon={PawPrint}
          title="Add your first pet"
          message="Then add the policy and a claim, and see every step from the bill to the payment."
        />
      </Screen>
    );
  }

  const hasPolicy = summaries.some(({ policyCount }) => policyCount > 0);
  return (
    <ListScreen
      itemLayout="separate"
      items={summaries}
      getItemKey={({ pet }) => pet.id}
      renderItem={(summary) => <PetCard summary={summary} />}
      header={
        <>
          <Text variant="title" role="heading" style={styles.title}>
            Your pets
          </Text>
          <ReadOnlyNotice />
        </>
      }
      afterItems={
        <>
          <DueItemList />
          <ExportPrompt />
        </>
      }
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Add pet" onPress={openNewPet} />
          {hasPolicy ? (
            <Button
              icon={Plus}
              label="New claim"
              onPress={() => navigation.openRoute({ name: 'claimEditor' })}
            />
          ) : (
            <Button
              icon={Plus}
              label="Add policy"
              onPress={() => openNewPolicy(firstSummary.pet.id)}
            />
          )}
        </ButtonRow>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
