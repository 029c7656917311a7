import { exportRawData } from '../../state/recovery/exportRawData';
import { useCommandContext } from '../common/useCommandContext';
import type { FileTask } from '../fileTask/useFileTask';

const TITLES = {
  progressTitle: 'Collecting the raw data',
  failureTitle: 'The raw data wasn’t exported',
};

export function useRawDataExport(task: FileTask): () => Promise<unknown> {
  const context = useCommandContext();
  return () => task.runTask(TITLES, (options) => exportRawData(context, options));
}
