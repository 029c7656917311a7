import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { FileTask } from './useFileTask';

export function TaskFailureNotice({ task }: { task: FileTask }): ReactElement | null {
  if (task.failure === undefined) return null;
  return <Notice isAnnounced tone="danger" icon={TriangleAlert} {...task.failure} />;
}
