import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardListItem } from '../../components/CardListItem';
import { FieldMessage } from '../../components/form/FieldMessage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { getPacketOptions } from '../../domain/packet/packetOptions';
import type { PacketOptions } from '../../domain/records/claim';
import type { PacketRecords } from '../../state/packet/packetRecordsAtom';
import { savePacketOptions } from '../../state/packet/savePacketOptions';
import { SPACING } from '../../theme/metrics';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { TaskFailureNotice } from '../fileTask/TaskFailureNotice';
import type { FileTask } from '../fileTask/useFileTask';
import { CoverNoteField, type CoverNoteHandle } from './CoverNoteField';
import { listPacketChoices } from './listPacketChoices';
import { PacketChoiceRow } from './PacketChoiceRow';

type PacketFormProps = { records: PacketRecords; task: FileTask; onGenerate: () => Promise<void> };

/** The cover note, and the sections, events and exhibits. Each choice is saved at once. */
export function PacketForm({ records, task, onGenerate }: PacketFormProps): ReactElement {
  const context = useCommandContext();
  const { reportFailure } = useCommandFeedback();
  const coverNoteRef = useRef<CoverNoteHandle>(null);
  const { claim, policy } = records;
  const options = getPacketOptions(claim);

  function saveChanges(changes: Partial<PacketOptions>): void {
    const result = savePacketOptions(context, claim.id, changes);
    if (!result.ok) reportFailure(result);
  }

  async function saveAndGenerate(): Promise<void> {
    if (coverNoteRef.current?.saveCoverNote()) await onGenerate();
  }

  return (
    <ScreenFrame footer={<Button icon={FileText} label="Generate PDF" onPress={saveAndGenerate} />}>
      <SectionList
        testID="screen.scrollView"
        sections={listPacketChoices(records)}
        ListHeaderComponent={
          <View style={styles.header}>
            <TaskFailureNotice task={task} />
            <CoverNoteField ref={coverNoteRef} claimId={claim.id} initialText={options.coverNote} />
          </View>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardListItem index={index} itemCount={section.data.length}>
            <PacketChoiceRow
              choice={item}
              options={options}
              currency={policy.currency}
              onChange={saveChanges}
            />
          </CardListItem>
        )}
        renderSectionFooter={({ section }) => <FieldMessage hint={section.note} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
  sectionHeader: { paddingVertical: SPACING.md },
});
