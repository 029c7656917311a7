import { useAtomValue } from 'jotai/react';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, use, useState } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { TextBox } from '../../components/form/TextBox';
import { ListRow } from '../../components/ListRow';
import {
  DELETION_CONFIRMATION_PROMPT,
  isDeletionConfirmed,
} from '../../domain/backup/deletionConfirmation';
import { recordSummaryAtom } from '../../state/backup/recordSummaryAtom';
import { rejectInput } from '../../state/commandResult';
import { deleteAllData } from '../../state/deletion/deleteAllData';
import { CurrentDataWarning } from '../backup/CurrentDataWarning';
import { describeRecordCounts } from '../backup/describeRecords';
import { TaskScreen } from '../fileTask/TaskScreen';
import { useCommandContext } from '../common/useCommandContext';
import { useFileTask } from '../fileTask/useFileTask';
import { RestartContext } from './RestartContext';

const TITLES = { failureTitle: 'Deleting didn’t finish' };
const INCOMPLETE_MESSAGE =
  'Your records are deleted, but some files remain. Tap Delete all data again.';

export function DataDeletionScreen(): ReactElement {
  const context = useCommandContext();
  const restartApp = use(RestartContext);
  const records = useAtomValue(recordSummaryAtom);
  const task = useFileTask();
  const [confirmationText, setConfirmationText] = useState('');
  const recordsText = records.petNames.length > 0 ? describeRecordCounts(records) : 'All records';

  async function deleteData(): Promise<void> {
    const { toaster } = context.services;
    const result = await task.runTask(TITLES, async () => {
      const deletion = await deleteAllData(context, confirmationText);
      return deletion.ok && !deletion.value.isComplete ? rejectInput(INCOMPLETE_MESSAGE) : deletion;
    });
    if (result.ok) {
      restartApp();
      toaster.showSuccess('All data deleted');
    } else if (result.errorCode !== 'cancelled') {
      toaster.showError('Could not delete');
    }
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
