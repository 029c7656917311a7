import type { CalendarDate } from '../domain/dates/calendarDate';
import type { ReviewedLine, ReviewRow } from '../domain/invoice/reviewRows';
import type { ProFeature } from '../domain/pro/proFeature';
import type { ClaimStatus } from '../domain/records/claim';

export type ClaimTab = 'lines' | 'math' | 'timeline' | 'evidence' | 'packet';

/** `difference` selects the claims with an open difference. */
export type ClaimFilter = 'all' | 'difference' | ClaimStatus;

/** Each route's parameters, which are also the props of its screen. */
export type RouteParameters = {
  home: undefined;
  search: undefined;
  petDetail: { petId: string; initialFilter?: ClaimFilter };
  petEditor: { petId?: string };
  policyEditor: {
    petId: string;
    policyId?: string;
    focusedFieldName?: 'policyNumber' | 'claimsPhoneNumber';
  };
  /** Edits the terms that are in effect on `termsDate`. */
  termsEditor: { policyId: string; termsDate: CalendarDate };
  /** Opens on the year that contains `date`, by default the current one. */
  policyYear: { policyId: string; date?: CalendarDate };
  claimEditor: { petId?: string; claimId?: string; focusedFieldName?: 'insurerClaimNo' };
  claimDetail: { claimId: string; initialTab?: ClaimTab };
  claimMenu: { claimId: string };
  lineEditor: { claimId: string; lineId?: string };
  invoicePaste: { claimId: string };
  pastedLineEditor: { row: ReviewRow; currency: string; onSave: (line: ReviewedLine) => void };
  bulkDecision: { claimId: string; lineIds: string[] };
  lineMove: { claimId: string; lineIds: string[] };
  overrideEditor: { claimId: string; overrideKind: 'allowed' | 'deductible' | 'annualLimit' };
  callNotes: { claimId: string };
  callLog: { claimId: string };
  statusPicker: { claimId: string };
  statusChange: { claimId: string; nextStatus: ClaimStatus };
  eventEditor: { claimId: string; eventId?: string };
  discrepancyHistory: { petId?: string; claimId?: string };
  discrepancyResolution: { discrepancyId: string };
  evidenceEditor: { claimId: string; evidenceItemId?: string };
  photoGrid: { maxImageCount: number; onPick: (uris: string[]) => void };
  imageViewer: { attachmentUri: string };
  packet: { claimId: string };
  upgrade: { proFeature?: ProFeature };
  settings: undefined;
  legalDocument: { documentName: 'privacy' | 'terms' };
  contact: undefined;
  backupExport: undefined;
  backupRestore: undefined;
  dataDeletion: undefined;
};

export type RouteName = keyof RouteParameters;

/** A route name with its parameters, such as `{ name: 'petDetail', petId }`. */
export type Route = {
  [Name in RouteName]: RouteParameters[Name] extends undefined
    ? { name: Name }
    : { name: Name } & RouteParameters[Name];
}[RouteName];
