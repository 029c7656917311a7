import { deleteClaim } from '../../src/state/claims/deleteClaim';
import { repeatClaim } from '../../src/state/claims/repeatClaim';
import { saveClaim } from '../../src/state/claims/saveClaim';
import { type CommandResult, RECORD_NOT_FOUND } from '../../src/state/commandResult';
import {
  reopenDiscrepancy,
  resolveDiscrepancy,
} from '../../src/state/discrepancies/resolveDiscrepancy';
import { addSuggestedEvidenceItem } from '../../src/state/evidence/addSuggestedEvidenceItem';
import { deleteEvidenceItem } from '../../src/state/evidence/deleteEvidenceItem';
import { saveEvidenceItem } from '../../src/state/evidence/saveEvidenceItem';
import { setEvidenceItemDone } from '../../src/state/evidence/setEvidenceItemDone';
import { addLines } from '../../src/state/lines/addLines';
import { coverPendingLines } from '../../src/state/lines/coverPendingLines';
import { decideLines } from '../../src/state/lines/decideLines';
import { deleteLines, restoreLines } from '../../src/state/lines/deleteLines';
import { moveLines } from '../../src/state/lines/moveLines';
import { saveLine } from '../../src/state/lines/saveLine';
import { savePacketOptions } from '../../src/state/packet/savePacketOptions';
import { deletePet } from '../../src/state/pets/deletePet';
import { savePet } from '../../src/state/pets/savePet';
import { deletePolicy } from '../../src/state/policies/deletePolicy';
import { removeTermChange } from '../../src/state/policies/removeTermChange';
import { savePolicy } from '../../src/state/policies/savePolicy';
import { applyCorrection } from '../../src/state/reconciliation/applyCorrection';
import { saveOverride } from '../../src/state/reconciliation/saveOverride';
import { changeClaimStatus } from '../../src/state/status/changeClaimStatus';
import { undoStatusChange } from '../../src/state/status/undoStatusChange';
import { deleteEvent, restoreEvent } from '../../src/state/timeline/deleteEvent';
import { logCall } from '../../src/state/timeline/logCall';
import { saveEvent } from '../../src/state/timeline/saveEvent';
import { setEventDone } from '../../src/state/timeline/setEventDone';
import { createEvidenceItem } from '../builders';
import type { TestContext } from '../createTestContext';
import type { RandomChoices } from './randomChoices';
import {
  createClaimInput,
  createEventInput,
  createLineInput,
  createLineSelection,
  createPolicyInput,
  createStatusInput,
  createTermsEdit,
} from './randomInputs';

type RandomCommand = () => CommandResult<unknown>;

/** Returns every record command with random arguments, by name. A command can refuse them. */
export function createRandomCommands(
  context: TestContext,
  random: RandomChoices,
): Record<string, RandomCommand> {
  const { chooseBoolean, chooseDate, chooseId, chooseOptional, chooseText, createId } = random;
  const undoActions: RandomCommand[] = [];

  return {
    savePet: () =>
      savePet(context, {
        id: createId(),
        ...random.chooseEditedRecord('pets'),
        name: chooseText(),
      }),
    deletePet: () => deletePet(context, chooseId('pets')),
    savePolicy: () => savePolicy(context, createPolicyInput(random), createTermsEdit(random)),
    removeTermChange: () => removeTermChange(context, chooseId('policies'), chooseDate()),
    deletePolicy: () => deletePolicy(context, chooseId('policies')),
    saveClaim: () => saveClaim(context, createClaimInput(random)),
    repeatClaim: () => repeatClaim(context, chooseId('claims'), createId()),
    deleteClaim: () => deleteClaim(context, chooseId('claims')),

    saveLine: () => saveLine(context, createLineInput(random)),
    addLines: () =>
      addLines(context, {
        claimId: chooseId('claims'),
        lines: [{ description: chooseText(), billedCents: random.chooseAmount() }],
      }),
    decideLines: () =>
      decideLines(context, {
        ...createLineSelection(random),
        decision: random.chooseValue(['pending', 'covered', 'denied']),
      }),
    coverPendingLines: () => coverPendingLines(context, chooseId('claims')),
    moveLines: () => {
      const newClaim = chooseOptional(() => ({
        policyId: chooseId('policies'),
        treatmentDate: chooseDate(),
        condition: chooseText(),
      }));
      const targetClaimId = newClaim ? createId() : chooseId('claims');
      return moveLines(context, { ...createLineSelection(random), targetClaimId, newClaim });
    },
    deleteLines: () => {
      const result = deleteLines(context, createLineSelection(random));
      if (result.ok) undoActions.push(() => restoreLines(context, result.value));
      return result;
    },
    undoDeletion: () => undoActions.pop()?.() ?? RECORD_NOT_FOUND,

    saveOverride: () =>
      saveOverride(context, {
        claimId: chooseId('claims'),
        overrideKind: random.chooseValue(['allowed', 'deductible', 'annualLimit']),
        amountCents: chooseOptional(random.chooseAmount),
      }),
    applyCorrection: () => {
      const { claimId, lineIds } = createLineSelection(random);
      const correction = random.chooseValue([
        { calculationOrder: 'rateFirst' },
        { ratePct: 90 },
        { deductibleRemainingCents: random.chooseAmount() },
        { lineDecision: { lineIds, decision: 'denied' } },
      ]);
      return applyCorrection(context, claimId, correction);
    },

    changeClaimStatus: () =>
      changeClaimStatus(context, chooseId('claims'), createStatusInput(random)),
    undoStatusChange: () => {
      const events = random.listRecords('timelineEvents').filter(({ undoState }) => undoState);
      return undoStatusChange(context, events.at(-1)?.id ?? 'absent');
    },
    saveEvent: () => saveEvent(context, createEventInput(random)),
    logCall: () =>
      logCall(context, {
        callEventId: createId(),
        followUpEventId: createId(),
        claimId: chooseId('claims'),
        summary: chooseText(),
        followUpDate: chooseOptional(chooseDate),
      }),
    setEventDone: () => setEventDone(context, chooseId('timelineEvents'), chooseBoolean()),
    deleteEvent: () => {
      const result = deleteEvent(context, chooseId('timelineEvents'));
      if (result.ok) undoActions.push(() => restoreEvent(context, result.value));
      return result;
    },
    resolveDiscrepancy: () => resolveDiscrepancy(context, chooseId('discrepancies'), chooseText()),
    reopenDiscrepancy: () => reopenDiscrepancy(context, chooseId('discrepancies')),

    saveEvidenceItem: () =>
      saveEvidenceItem(context, {
        ...createEvidenceItem({ id: createId(), claimId: chooseId('claims') }),
        ...random.chooseEditedRecord('evidenceItems'),
        title: chooseText(),
        dueDate: chooseOptional(chooseDate),
      }),
    addSuggestedEvidenceItem: () =>
      addSuggestedEvidenceItem(context, chooseId('claims'), {
        title: 'Policy wording',
        owner: 'me',
      }),
    setEvidenceItemDone: () =>
      setEvidenceItemDone(context, chooseId('evidenceItems'), chooseBoolean()),
    deleteEvidenceItem: () => deleteEvidenceItem(context, chooseId('evidenceItems')),
    savePacketOptions: () =>
      savePacketOptions(context, chooseId('claims'), {
        coverNote: chooseText(),
        excludedEventIds: [chooseId('timelineEvents')],
      }),
  };
}
