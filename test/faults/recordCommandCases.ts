import { deleteClaim } from '../../src/state/claims/deleteClaim';
import { repeatClaim } from '../../src/state/claims/repeatClaim';
import { saveClaim } from '../../src/state/claims/saveClaim';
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
import { unwrapResult } from '../backup/backupActions';
import { writeAttachments } from '../backup/createFullContext';
import {
  createClaim,
  createEvidenceItem,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../builders';
import { getEvents } from '../claimEvents';
import type { CommandCases } from './commandCase';

const NEW_FILE = { 'new.jpg': Uint8Array.of(7, 8, 9) };
const NEW_LINES = {
  claimId: 'claim-1',
  lines: [
    { description: 'Bandage', billedCents: 2500 },
    { description: 'Cone', billedCents: 1800 },
  ],
};
const LINE_SELECTION = { claimId: 'claim-1', lineIds: ['line-1'] };
const DENIAL = {
  nextStatus: 'denied',
  submittedDate: '2026-12-02',
  decisionDate: '2026-12-20',
  denial: { explanation: 'Routine care.', isDisputed: true },
} as const;

/** The commands that edit single records. */
export const RECORD_COMMAND_CASES: CommandCases = {
  'savePet with another photo': (context) => {
    writeAttachments(context.services, NEW_FILE);
    return () => savePet(context, createPet({ photoUri: 'new.jpg' }));
  },
  deletePet: (context) => () => deletePet(context, 'pet-1'),
  savePolicy: (context) => () =>
    savePolicy(context, createPolicy({ ratePct: 90 }), {
      kind: 'correction',
      termsDate: '2026-09-01',
    }),
  removeTermChange: (context) => () => removeTermChange(context, 'policy-1', '2027-09-01'),
  deletePolicy: (context) => () => deletePolicy(context, 'policy-1'),
  'saveClaim as denied': (context) => () =>
    saveClaim(
      context,
      createClaim({
        id: 'claim-3',
        status: 'denied',
        treatmentDate: '2026-09-10',
        decisionDate: '2026-10-01',
      }),
    ),
  repeatClaim: (context) => () => repeatClaim(context, 'claim-1', 'claim-3'),
  deleteClaim: (context) => () => deleteClaim(context, 'claim-1'),

  saveLine: (context) => () => saveLine(context, createLine({ billedCents: 90_000 })),
  addLines: (context) => () => addLines(context, NEW_LINES),
  decideLines: (context) => () => decideLines(context, { ...LINE_SELECTION, decision: 'denied' }),
  coverPendingLines: (context) => {
    unwrapResult(addLines(context, NEW_LINES));
    return () => coverPendingLines(context, 'claim-1');
  },
  'moveLines to a new claim': (context) => () =>
    moveLines(context, {
      ...LINE_SELECTION,
      targetClaimId: 'claim-3',
      newClaim: { policyId: 'policy-1', treatmentDate: '2026-10-14', condition: 'Limp' },
    }),
  deleteLines: (context) => () => deleteLines(context, LINE_SELECTION),
  restoreLines: (context) => {
    const deletedLines = unwrapResult(deleteLines(context, LINE_SELECTION));
    return () => restoreLines(context, deletedLines);
  },

  saveOverride: (context) => () =>
    saveOverride(context, { claimId: 'claim-1', overrideKind: 'deductible', amountCents: 0 }),
  applyCorrection: (context) => () =>
    applyCorrection(context, 'claim-1', {
      calculationOrder: 'rateFirst',
      deductibleRemainingCents: 0,
      lineDecision: { lineIds: ['line-2'], decision: 'covered' },
    }),

  changeClaimStatus: (context) => () => changeClaimStatus(context, 'claim-2', DENIAL),
  undoStatusChange: (context) => {
    unwrapResult(changeClaimStatus(context, 'claim-2', DENIAL));
    const event = getEvents(context.store, 'claim-2').find(({ undoState }) => undoState);
    return () => undoStatusChange(context, event?.id ?? '');
  },
  saveEvent: (context) => () =>
    saveEvent(context, { ...createPayment(5000, { id: 'payment-2' }), type: 'payment' }),
  logCall: (context) => () =>
    logCall(context, {
      callEventId: 'call-2',
      followUpEventId: 'task-2',
      claimId: 'claim-1',
      summary: 'Asked for the calculation',
      followUpDate: '2027-02-01',
    }),
  setEventDone: (context) => () => setEventDone(context, 'task-1', true),
  deleteEvent: (context) => () => deleteEvent(context, 'payment-1'),
  restoreEvent: (context) => {
    const event = unwrapResult(deleteEvent(context, 'payment-1'));
    return () => restoreEvent(context, event);
  },
  resolveDiscrepancy: (context) => () => resolveDiscrepancy(context, 'discrepancy-1', 'Explained'),
  reopenDiscrepancy: (context) => {
    unwrapResult(resolveDiscrepancy(context, 'discrepancy-1', 'Explained'));
    return () => reopenDiscrepancy(context, 'discrepancy-1');
  },

  'saveEvidenceItem with other attachments': (context) => {
    writeAttachments(context.services, NEW_FILE);
    return () => saveEvidenceItem(context, createEvidenceItem({ imageUris: ['new.jpg'] }));
  },
  addSuggestedEvidenceItem: (context) => () =>
    addSuggestedEvidenceItem(context, 'claim-1', { title: 'Policy wording', owner: 'me' }),
  setEvidenceItemDone: (context) => () => setEvidenceItemDone(context, 'evidence-1', true),
  deleteEvidenceItem: (context) => () => deleteEvidenceItem(context, 'evidence-1'),
  savePacketOptions: (context) => () =>
    savePacketOptions(context, 'claim-1', {
      coverNote: 'Second appeal',
      sections: ['summary'],
      excludedEventIds: [],
      excludedAttachmentUris: [],
    }),
};
