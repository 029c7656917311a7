import { useRef, useState } from 'react';

import { buyPro } from '../../state/purchases/buyPro';
import type { PurchaseStatus } from '../../state/purchases/purchaseStatus';
import { restorePro } from '../../state/purchases/restorePro';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { PURCHASE_MESSAGES } from './purchaseMessages';

type ActionName = 'buy' | 'restore';

type PurchaseAction = {
  runningActionName: ActionName | undefined;
  lastStatus: PurchaseStatus | undefined;
  runAction: (actionName: ActionName) => Promise<void>;
  clearStatus: () => void;
};

/** Runs one purchase or restore at a time, and shows its success or error as a toast. */
export function usePurchaseAction(): PurchaseAction {
  const context = useCommandContext();
  const { reportSuccess } = useCommandFeedback();
  const [runningActionName, setRunningActionName] = useState<ActionName>();
  const [lastStatus, setLastStatus] = useState<PurchaseStatus>();
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  async function runAction(actionName: ActionName): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningActionName(actionName);
    setLastStatus(undefined);

    const status = await (actionName === 'buy' ? buyPro(context) : restorePro(context));
    isRunningRef.current = false;
    setRunningActionName(undefined);
    setLastStatus(status);

    if (status === 'owned') {
      reportSuccess(actionName === 'buy' ? 'Pro is unlocked' : 'Pro is restored');
    } else if (PURCHASE_MESSAGES[status].tone === 'danger') {
      context.services.toaster.showError(PURCHASE_MESSAGES[status].title);
    }
  }

  return { runningActionName, lastStatus, runAction, clearStatus: () => setLastStatus(undefined) };
}
