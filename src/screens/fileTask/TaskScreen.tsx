import FileArchive from 'lucide-react-native/icons/file-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import type { FileTask } from './useFileTask';

type TaskScreenProps = { task: FileTask; footer?: ReactNode; children: ReactNode };

/** Shows the progress of `task` in place of `children`, and its failure above them. */
export function TaskScreen({ task, footer, children }: TaskScreenProps): ReactElement {
  const { progressTitle, percent, failure, cancelTask } = task;
  useAnnouncement(progressTitle);

  if (progressTitle !== undefined) {
    return (
      // The key resets the scroll position, so a failure that follows is in view.
      <Screen
        key="progress"
        footer={<Button variant="secondary" label="Cancel" onPress={cancelTask} />}
      >
        <EmptyState
          icon={FileArchive}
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

  return (
    <Screen footer={footer}>
      {failure && <Notice isAnnounced tone="danger" icon={TriangleAlert} {...failure} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, maxWidth: '100%', gap: SPACING.sm },
});
