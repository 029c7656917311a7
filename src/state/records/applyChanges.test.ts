import fc from 'fast-check';

import {
  createClaim,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { datasetAtom } from './datasetAtom';

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'putPolicy',
    'putClaim',
    'putClaim',
    'putLine',
    'putLine',
    'putPayment',
    'removeClaim',
    'removeLine',
    'removePayment',
  ),
  index: fc.nat(4),
  parentIndex: fc.nat(4),
  order: fc.nat(8),
});

function stageOperation(transaction, { kind, index, parentIndex, order }) {
  const claimId = `claim-${parentIndex}`;
  const policyId = `policy-${index % 2}`;
  const hasClaim = transaction.getRecord('claims', claimId) !== undefined;
  if (kind === 'putPolicy') {
    const conditionLimit = { amountCents: (parentIndex + 1) * 60_000, basis: 'perCondition' };
    transaction.putRecord(
      'policies',
      createPolicy({ id: policyId, annualLimitCents: order * 50_000, conditionLimit }),
    );
  } else if (kind === 'putClaim') {
    const condition = order % 2 === 0 ? 'Limp' : 'Cough';
    transaction.putRecord(
      'claims',
      createClaim({ id: claimId, policyId, condition, treatmentDate: `2026-10-1${order}` }),
    );
  } else if (kind === 'removeClaim') {
    transaction.removeRecord('claims', claimId);
  } else if (kind === 'removeLine') {
    transaction.removeRecord('invoiceLines', `line-${index}`);
  } else if (kind === 'removePayment') {
    transaction.removeRecord('timelineEvents', `payment-${index}`);
  } else if (kind === 'putPayment' && hasClaim) {
    const at = `2026-11-1${order % 3}T12:00:00.000Z`;
    transaction.putRecord(
      'timelineEvents',
      createPayment(order * 100, { id: `payment-${index}`, claimId, at }),
    );
  } else if (kind === 'putLine' && hasClaim) {
    transaction.putRecord(
      'invoiceLines',
      createLine({ id: `line-${index}`, claimId, sortIndex: order % 3 }),
    );
  }
}

it('keeps the indexes and reconciliations equal to those that a launch builds', () => {
  const transactionsArbitrary = fc.array(fc.array(operationArbitrary, { maxLength: 6 }), {
    minLength: 20,
  });
  const property = fc.property(transactionsArbitrary, (transactions) => {
    const policies = [createPolicy({ id: 'policy-0' }), createPolicy({ id: 'policy-1' })];
    const context = createTestContext({ records: { pets: [createPet()], policies } });

    for (const operations of transactions) {
      runTransaction(context, (transaction) => {
        operations.forEach((operation) => stageOperation(transaction, operation));
        return SUCCESS;
      });
    }

    expect(context.store.get(datasetAtom)).toEqual(
      launchContext(context.services).store.get(datasetAtom),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
