/** The picker is open while it is mounted: inline on iOS, a dialog on Android. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** The dialog closed, with or without a change. The inline picker never calls it. */
  onClose: () => void;
};
