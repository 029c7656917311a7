import type { Presentation } from '../services/stackHost';
import type { Route, RouteName } from './routes';

export type RouteOptions = { presentation: Presentation; title: string; closeLabel: string };

function createPushOptions(title: string): RouteOptions {
  return { presentation: 'push', title, closeLabel: 'Close' };
}

function createFormOptions(title: string): RouteOptions {
  return { presentation: 'modal', title, closeLabel: 'Cancel' };
}

function createModalOptions(title: string): RouteOptions {
  return { presentation: 'modal', title, closeLabel: 'Close' };
}

function createSheetOptions(title: string): RouteOptions {
  return { presentation: 'sheet', title, closeLabel: 'Close' };
}

/** The routes whose options do not depend on their parameters. */
const FIXED_OPTIONS = {
  home: createPushOptions(''),
  search: createPushOptions('Find a claim'),
  petDetail: createPushOptions(''),
  termsEditor: createFormOptions('Edit terms'),
  policyYear: createPushOptions('Policy year'),
  claimDetail: createPushOptions('Claim'),
  claimMenu: createSheetOptions('Claim'),
  lineEditor: createFormOptions('Invoice line'),
  invoicePaste: createFormOptions('Paste invoice'),
  pastedLineEditor: createFormOptions('Pasted line'),
  bulkDecision: createFormOptions('Decide lines'),
  lineMove: createFormOptions('Move lines'),
  overrideEditor: createFormOptions('Adjust'),
  callNotes: createPushOptions('Call notes'),
  callLog: createFormOptions('Log this call'),
  statusPicker: createSheetOptions('Claim status'),
  statusChange: createFormOptions('Change status'),
  discrepancyHistory: createPushOptions('Discrepancy history'),
  discrepancyResolution: createFormOptions('Resolve difference'),
  evidenceEditor: createFormOptions('Evidence'),
  photoGrid: createFormOptions('Photos'),
  imageViewer: createModalOptions('Photo'),
  packet: createPushOptions('Appeal packet'),
  upgrade: createModalOptions('Upgrade'),
  settings: createPushOptions('Settings'),
  contact: createFormOptions('Contact us'),
  backupExport: createPushOptions('Export backup'),
  backupRestore: createPushOptions('Restore backup'),
  dataDeletion: createPushOptions('Delete all data'),
} satisfies Partial<Record<RouteName, RouteOptions>>;

export function getRouteOptions(route: Route): RouteOptions {
  switch (route.name) {
    case 'petEditor':
      return createFormOptions(route.petId === undefined ? 'New pet' : 'Edit pet');
    case 'policyEditor':
      return createFormOptions(route.policyId === undefined ? 'New policy' : 'Edit policy');
    case 'claimEditor':
      return createFormOptions(route.claimId === undefined ? 'New claim' : 'Edit claim');
    case 'eventEditor':
      return createFormOptions(route.eventId === undefined ? 'New event' : 'Edit event');
    case 'legalDocument':
      return createPushOptions(
        route.documentName === 'privacy' ? 'Privacy policy' : 'Terms of use',
      );
    default:
      return FIXED_OPTIONS[route.name];
  }
}
