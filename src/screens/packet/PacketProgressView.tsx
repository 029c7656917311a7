import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import type { PacketProgress } from '../../domain/packet/packetProgress';

const TITLE = 'Making your packet';

function describeProgress(progress: PacketProgress | undefined): string {
  if (progress === undefined) return 'Getting ready…';
  if (progress.stage === 'exhibits') return `Adding attachment ${progress.completedStepCount + 1}…`;
  return progress.stage === 'printing' ? 'Laying out the pages…' : 'Numbering the pages…';
}

export function PacketProgressView({
  progress,
}: {
  progress: PacketProgress | undefined;
}): ReactElement {
  useAnnouncement(TITLE);
  // The running step counts as half done, so the bar is never empty or full while work remains.
  const fraction = progress ? (progress.completedStepCount + 0.5) / progress.stepCount : 0;
  return (
    <Screen>
      <EmptyState icon={FileText} title={TITLE} message={describeProgress(progress)}>
        <View style={styles.bar}>
          <ProgressBar label={TITLE} fraction={fraction} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { width: 220 },
});
