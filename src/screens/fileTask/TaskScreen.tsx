import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { TaskFailureNotice } from './TaskFailureNotice';
import { TaskProgressView } from './TaskProgressView';
import type { FileTask } from './useFileTask';

type TaskScreenProps = { task: FileTask; footer?: ReactNode; children: ReactNode };

/** Shows the progress of `task` in place of `children`, and its failure above them. */
export function TaskScreen({ task, footer, children }: TaskScreenProps): ReactElement {
  if (task.progressTitle !== undefined) return <TaskProgressView task={task} />;
  return (
    <Screen footer={footer}>
      <TaskFailureNotice task={task} />
      {children}
    </Screen>
  );
}
