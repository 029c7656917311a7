import { useMemo } from 'react';

import { createFormatter, type Formatter } from '../../domain/format/formatter';
import { useServices } from '../../services/ServicesContext';

export function useFormatter(): Formatter {
  const { locale } = useServices();
  return useMemo(() => createFormatter(locale), [locale]);
}
