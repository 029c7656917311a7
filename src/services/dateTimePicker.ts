/** The picker is open while it is mounted: inline on iOS, a dialog on Android. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** The user finished with the picker, with or without a change. */
  onClose: () => void;
};
