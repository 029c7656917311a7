import fc from 'fast-check';

import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { SUCCESS } from '../commandResults';
import { runTransaction } from '../transaction/runTransaction';
import { datasetAtom } from './datasetAtom';

const operationArbitrary = fc.record({
  kind: fc.constantFrom('putClaim', 'putLine', 'putLine', 'removeClaim', 'removeLine'),
  index: fc.nat(4),
  parentIndex: fc.nat(4),
  order: fc.nat(8),
});

function stageOperation(transaction, { kind, index, parentIndex, order }) {
  const claimId = `claim-${parentIndex}`;
  if (kind === 'putClaim') {
    const policyId = `policy-${index % 2}`;
    transaction.putRecord(
      'claims',
      createClaim({ id: claimId, policyId, treatmentDate: `2026-10-1${order}` }),
    );
  } else if (kind === 'removeClaim') {
    transaction.removeRecord('claims', claimId);
  } else if (kind === 'removeLine') {
    transaction.removeRecord('invoiceLines', `line-${index}`);
  } else if (transaction.getRecord('claims', claimId) !== undefined) {
    transaction.putRecord(
      'invoiceLines',
      createLine({ id: `line-${index}`, claimId, sortIndex: order * 5 + index }),
    );
  }
}

it('keeps the indexes equal to those that a launch builds', () => {
  const transactionsArbitrary = fc.array(fc.array(operationArbitrary, { maxLength: 6 }), {
    minLength: 5,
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

  fc.assert(property, { seed: 1, numRuns: 150 });
});
