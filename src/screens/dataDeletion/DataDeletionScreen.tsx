import { useAtomValue } from 'jotai/react';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { TextBox } from '../../components/form/TextBox';
import { ListRow } from '../../components/ListRow';
import {
  DELETION_CONFIRMATION_PROMPT,
  isDeletionConfirmed,
} from '../../domain/backup/deletionConfirmation';
import { useNavigation } from '../../navigation/useNavigation';
import { recordSummaryAtom } from '../../state/backup/recordSummaryAtom';
import { deleteAllData } from '../../state/deletion/deleteAllData';
import { CurrentDataWarning } from '../backup/CurrentDataWarning';
import { describeRecordCounts } from '../backup/describeRecords';
import { TaskScreen } from '../fileTask/TaskScreen';
import { useCommandContext } from '../common/useCommandContext';
import { useFileTask } from '../fileTask/useFileTask';

export function DataDeletionScreen(): ReactElement {
  const context = useCommandContext();
  const { closeAllRoutes } = useNavigation();
  const records = useAtomValue(recordSummaryAtom);
  const task = useFileTask();
  const [confirmationText, setConfirmationText] = useState('');
  const recordsText = records.petNames.length > 0 ? describeRecordCounts(records) : 'All records';

  async function deleteData(): Promise<void> {
    const { toaster } = context.services;
    const titles = { failureTitle: 'Your data wasn’t deleted' };
    const result = await task.runTask(titles, () => deleteAllData(context, confirmationText));
    if (!result.ok) {
      if (result.errorCode !== 'cancelled') toaster.showError('Could not delete');
      return;
    }
    closeAllRoutes();
    if (result.value.isComplete) toaster.showSuccess('All data deleted');
    else toaster.showError('Restart the app to finish deleting');
  }

  return (
    <TaskScreen
      task={task}
      footer={
        <Button
          variant="destructive"
          icon={Trash}
          label="Delete all data"
          isDisabled={!isDeletionConfirmed(confirmationText)}
          onPress={deleteData}
        />
      }
    >
      <CardList>
        <ListRow
          icon={Trash}
          tone="danger"
          title="What is deleted"
          subtitle={`${recordsText}, with every note, photo, PDF, packet, reminder and automatic copy on this phone.`}
        />
        <ListRow
          icon={ShieldCheck}
          title="What is kept"
          subtitle="Your Pro purchase, if you have one, and any files you already saved or shared."
        />
      </CardList>
      <CurrentDataWarning
        task={task}
        title="This can’t be undone"
        message="Only a backup that you exported can bring your records back."
      />
      <TextBox
        label={DELETION_CONFIRMATION_PROMPT}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </TaskScreen>
  );
}
