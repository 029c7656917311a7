import type { Option } from '../../components/SegmentedControl';
import type { Payee } from '../../domain/records/timelineEvent';

export const PAYEE_OPTIONS: Option<Payee>[] = [
  { value: 'me', label: 'Me' },
  { value: 'clinic', label: 'The clinic' },
];
