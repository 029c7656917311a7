import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import type { FileTask } from './useFileTask';

/** The whole screen while `task` has a progress title. */
export function TaskProgressView({ task }: { task: FileTask }): ReactElement | null {
  const { progressTitle, percent, cancelTask } = task;
  useAnnouncement(progressTitle);
  if (progressTitle === undefined) return null;
  return (
    <Screen footer={<Button variant="secondary" label="Cancel" onPress={cancelTask} />}>
      <EmptyState
        icon={FileText}
        title={progressTitle}
        message="Keep the app open until it’s done."
      >
        <View style={styles.progress}>
          <ProgressBar label={progressTitle} fraction={percent / 100} />
          <Text aria-hidden variant="secondaryStrong" color="secondaryText" align="center">
            {`${percent}%`}
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, maxWidth: '100%', gap: SPACING.sm },
});
