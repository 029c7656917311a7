import { PRO_PRODUCT_ID } from '../src/domain/pro/proFeature';
import type { CommandContext } from '../src/state/commandContext';
import { SUCCESS } from '../src/state/commandResult';
import { acceptDisclaimer } from '../src/state/disclaimer/acceptDisclaimer';
import { entitlementAtom } from '../src/state/entitlement/entitlementAtom';
import { storeEntitlement } from '../src/state/entitlement/storeEntitlement';
import { runTransaction } from '../src/state/transaction/runTransaction';
import { addBiscuit, addLaterBiscuitClaims } from './sampleData/addBiscuit';
import { addJuniper } from './sampleData/addJuniper';
import { addLongTextRecords } from './sampleData/addLongTextRecords';
import { assertSuccess, createSampleWriter } from './sampleData/sampleWriter';

/** `household`: two pets and every status. `free`: one pet and one claim. `longText`: layout limits. */
export const SAMPLE_VARIANTS = ['household', 'free', 'longText'] as const;

export type SampleVariant = (typeof SAMPLE_VARIANTS)[number];

/**
 * Fills the empty, loaded `context` through the app's own commands, with dates relative to its clock.
 * The entitlement is the same afterwards, although two variants need Pro while they are written.
 */
export function loadSampleData(
  context: CommandContext,
  variant: SampleVariant = 'household',
): void {
  const writer = createSampleWriter(context);
  assertSuccess(acceptDisclaimer(context));
  if (variant === 'free') {
    addBiscuit(writer);
  } else if (variant === 'longText') {
    runAsPro(context, () => addLongTextRecords(writer));
  } else {
    runAsPro(context, () => {
      addBiscuit(writer);
      addLaterBiscuitClaims(writer);
      addJuniper(writer);
    });
  }
  markAsExported(context);
}

function runAsPro(context: CommandContext, addRecords: () => void): void {
  const entitlement = context.store.get(entitlementAtom);
  assertSuccess(storeEntitlement(context, { isPro: true, productId: PRO_PRODUCT_ID }));
  addRecords();
  assertSuccess(storeEntitlement(context, entitlement));
}

/** Keeps the backup prompt off Home, which the backdated changes would otherwise bring up. */
function markAsExported(context: CommandContext): void {
  const result = runTransaction(context, (transaction) => {
    transaction.updateMeta({ lastExportedAt: transaction.now, firstUnexportedChangeAt: undefined });
    return SUCCESS;
  });
  assertSuccess(result);
}
