import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { describeEstimates } from '../../../domain/reconciliation/describeEstimates';
import { FormulaBox } from '../../common/FormulaBox';
import { useFigureFormat } from '../../common/useFigureFormat';
import type { FigureProps } from './figureProps';
import { InsightCard } from './InsightCard';

const ESTIMATE_APPEARANCES = {
  pending: { icon: Clock, tone: 'warning' },
  disputed: { icon: Flag, tone: 'appeal' },
} as const;

export function EstimateCards({ reconciliation, currency }: FigureProps): ReactElement {
  const format = useFigureFormat(currency);
  return (
    <>
      {describeEstimates(reconciliation, format).map(({ kind, title, formula, summary }) => (
        <InsightCard key={kind} {...ESTIMATE_APPEARANCES[kind]} title={title} subtitle={summary}>
          <FormulaBox formula={formula} />
        </InsightCard>
      ))}
    </>
  );
}
