import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Returns `existingId`, or an id allocated when the form opens, so that a double tap saves one record. */
export function useRecordId(existingId?: string): string {
  const { idGenerator } = useServices();
  const [recordId] = useState(() => existingId ?? idGenerator.createId());
  return recordId;
}
