import { orderStatusEvents } from '../../domain/status/orderStatusEvents';
import type { Transaction } from '../transaction/transaction';

export function stageStatusEventOrder(transaction: Transaction, claimId: string): void {
  for (const event of orderStatusEvents(transaction.listChildren('timelineEvents', claimId))) {
    transaction.putRecord('timelineEvents', event);
  }
}
