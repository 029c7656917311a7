/** `completedStepCount` of `stepCount` steps are done, and `stage` is running. */
export type PacketProgress = {
  stage: 'exhibits' | 'printing' | 'saving';
  completedStepCount: number;
  stepCount: number;
};
