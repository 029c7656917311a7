import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { SUCCESS } from '../commandResults';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { runTransaction } from './runTransaction';

it('stores records that a relaunch loads', () => {
  const context = createTestContext();

  runTransaction(context, (transaction) => {
    transaction.putRecord('pets', createPet());
    transaction.putRecord('policies', createPolicy());
    transaction.putRecord('claims', createClaim());
    transaction.putRecord('invoiceLines', createLine());
    return SUCCESS;
  });

  const { store } = launchContext(context.services);
  expect(store.get(reconciliationAtom('claim-1'))?.expectedCents).toBe(60_000);
});
