import type { Reconciliation } from '../../../domain/reconciliation/reconciliation';

export type FigureProps = { reconciliation: Reconciliation; currency: string };
