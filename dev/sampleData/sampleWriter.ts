import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { type CalendarDate, toCalendarDate } from '../../src/domain/dates/calendarDate';
import type { EvidenceItem } from '../../src/domain/records/evidenceItem';
import type { InvoiceLine } from '../../src/domain/records/invoiceLine';
import type { StatusChangeInput } from '../../src/domain/status/statusChangeInput';
import type { EventInput } from '../../src/domain/timeline/validateEventInput';
import { type ClaimInput, saveClaim } from '../../src/state/claims/saveClaim';
import type { CommandContext } from '../../src/state/commandContext';
import type { CommandResult } from '../../src/state/commandResult';
import { saveEvidenceItem } from '../../src/state/evidence/saveEvidenceItem';
import { addLines } from '../../src/state/lines/addLines';
import { type PetInput, savePet } from '../../src/state/pets/savePet';
import { type PolicyInput, savePolicy } from '../../src/state/policies/savePolicy';
import { changeClaimStatus } from '../../src/state/status/changeClaimStatus';
import { saveEvent } from '../../src/state/timeline/saveEvent';

export type SampleLine = Omit<InvoiceLine, 'claimId' | 'sortIndex'>;
type SampleEvidenceItem = Omit<EvidenceItem, 'sortIndex' | 'imageUris' | 'pdfAttachments'>;

/** Runs the app's commands, each on a clock that is set back by `daysAgo`. A failed command throws. */
export type SampleWriter = {
  /** A negative `daysAgo` gives a future date. */
  getDate: (daysAgo: number) => CalendarDate;
  addPet: (daysAgo: number, pet: PetInput) => void;
  addPolicy: (policy: PolicyInput) => void;
  /** Adds a draft for treatment `daysAgo`. */
  addClaim: (
    daysAgo: number,
    claim: Omit<ClaimInput, 'status' | 'treatmentDate'>,
    lines: SampleLine[],
  ) => void;
  /** Dates the submission or the decision `daysAgo`. */
  changeStatus: (daysAgo: number, claimId: string, input: StatusChangeInput) => void;
  addEvent: (daysAgo: number, event: Omit<EventInput, 'at'>) => void;
  addEvidenceItem: (item: SampleEvidenceItem) => void;
};

export function assertSuccess(result: CommandResult<unknown>): void {
  if (!result.ok) throw new Error(`a sample data command failed: ${JSON.stringify(result)}`);
}

export function createSampleWriter(context: CommandContext): SampleWriter {
  const now = context.services.clock.getNow();
  const getDate = (daysAgo: number): CalendarDate => toCalendarDate(subDays(now, daysAgo));

  function getPastContext(daysAgo: number): CommandContext {
    const pastNow = set(subDays(now, daysAgo), {
      hours: 10,
      minutes: 15,
      seconds: 0,
      milliseconds: 0,
    });
    return { ...context, services: { ...context.services, clock: { getNow: () => pastNow } } };
  }

  return {
    getDate,
    addPet: (daysAgo, pet) => assertSuccess(savePet(getPastContext(daysAgo), pet)),
    addPolicy: (policy) => assertSuccess(savePolicy(context, policy)),
    addClaim: (daysAgo, claim, lines) => {
      const pastContext = getPastContext(daysAgo);
      assertSuccess(
        saveClaim(pastContext, { ...claim, status: 'draft', treatmentDate: getDate(daysAgo) }),
      );
      assertSuccess(addLines(pastContext, { claimId: claim.id, lines }));
    },
    changeStatus: (daysAgo, claimId, input) => {
      const date = getDate(daysAgo);
      const dates =
        input.nextStatus === 'submitted' ? { submittedDate: date } : { decisionDate: date };
      assertSuccess(changeClaimStatus(getPastContext(daysAgo), claimId, { ...dates, ...input }));
    },
    addEvent: (daysAgo, event) => {
      const pastContext = getPastContext(daysAgo);
      const at = pastContext.services.clock.getNow().toISOString();
      assertSuccess(saveEvent(pastContext, { ...event, at }));
    },
    addEvidenceItem: (item) =>
      assertSuccess(saveEvidenceItem(context, { ...item, imageUris: [], pdfAttachments: [] })),
  };
}
