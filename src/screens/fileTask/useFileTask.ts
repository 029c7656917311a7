import { useEffect, useRef, useState } from 'react';

import { CANCELLED, type TaskOptions, type TaskResult } from '../../state/files/runFileTask';
import type { CommandFailure } from '../../state/commandResult';

/** Without `progressTitle`, the screen stays as it is while the task runs. */
type TaskTitles = { progressTitle?: string; failureTitle: string };

export type TaskFailure = { title: string; message: string };

export type FileTask = {
  /** Set while a task with a progress view runs. */
  progressTitle?: string;
  percent: number;
  /** The failure of the last task. */
  failure?: TaskFailure;
  /** Resolves to `cancelled` without calling `startTask` while another task runs. */
  runTask: <Value>(
    titles: TaskTitles,
    startTask: (options: TaskOptions) => TaskResult<Value> | Promise<TaskResult<Value>>,
  ) => Promise<TaskResult<Value>>;
  cancelTask: () => void;
};

function describeFailure(failure: CommandFailure): string {
  if (failure.errorCode === 'invalidInput') return failure.message;
  return 'Your records were not changed. Free up storage on your phone and try again.';
}

/** Runs one file task at a time, and cancels it when the screen closes. */
export function useFileTask(): FileTask {
  const [progressTitle, setProgressTitle] = useState<string>();
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<TaskFailure>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: FileTask['runTask'] = async (titles, startTask) => {
    if (controllerRef.current !== undefined) return CANCELLED;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgressTitle(titles.progressTitle);
    setPercent(0);
    setFailure(undefined);
    try {
      const result = await startTask({
        signal: controller.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
      if (!result.ok && result.errorCode !== 'cancelled') {
        setFailure({ title: titles.failureTitle, message: describeFailure(result) });
      }
      return result;
    } finally {
      controllerRef.current = undefined;
      setProgressTitle(undefined);
    }
  };

  const cancelTask = (): void => controllerRef.current?.abort();
  return { progressTitle, percent, failure, runTask, cancelTask };
}
