import { useMemo } from 'react';

import { useFormatter } from '../../components/hooks/useFormatter';
import { createFigureFormat, type FigureFormat } from '../../domain/reconciliation/figureFormat';

export function useFigureFormat(currency: string): FigureFormat {
  const formatter = useFormatter();
  return useMemo(() => createFigureFormat(formatter, currency), [formatter, currency]);
}
