import { useAtomValue } from 'jotai/react';
import { type ReactElement, type ReactNode, useCallback } from 'react';

import { AppProviders } from './AppProviders';
import type { Route } from './navigation/routes';
import { RouteStackView } from './navigation/RouteStackView';
import { BackupExportScreen } from './screens/backupExport/BackupExportScreen';
import { BackupRestoreScreen } from './screens/backupRestore/BackupRestoreScreen';
import { BulkDecisionScreen } from './screens/bulkDecision/BulkDecisionScreen';
import { CallLogScreen } from './screens/callLog/CallLogScreen';
import { CallNotesScreen } from './screens/callNotes/CallNotesScreen';
import { ClaimDetailActions } from './screens/claimDetail/ClaimDetailActions';
import { ClaimDetailScreen } from './screens/claimDetail/ClaimDetailScreen';
import { ClaimEditorScreen } from './screens/claimEditor/ClaimEditorScreen';
import { ClaimMenuScreen } from './screens/claimMenu/ClaimMenuScreen';
import { ContactScreen } from './screens/contact/ContactScreen';
import { ErrorBoundary } from './screens/crash/ErrorBoundary';
import { DataDeletionScreen } from './screens/dataDeletion/DataDeletionScreen';
import { DiscrepancyHistoryScreen } from './screens/discrepancyHistory/DiscrepancyHistoryScreen';
import { DiscrepancyResolutionScreen } from './screens/discrepancyResolution/DiscrepancyResolutionScreen';
import { EventEditorScreen } from './screens/eventEditor/EventEditorScreen';
import { EvidenceEditorScreen } from './screens/evidenceEditor/EvidenceEditorScreen';
import { HomeActions } from './screens/home/HomeActions';
import { ImageViewerScreen } from './screens/imageViewer/ImageViewerScreen';
import { InvoicePasteScreen } from './screens/invoicePaste/InvoicePasteScreen';
import { LegalDocumentScreen } from './screens/legalDocument/LegalDocumentScreen';
import { LineEditorScreen } from './screens/lineEditor/LineEditorScreen';
import { LineMoveScreen } from './screens/lineMove/LineMoveScreen';
import { OverrideEditorScreen } from './screens/overrideEditor/OverrideEditorScreen';
import { PacketScreen } from './screens/packet/PacketScreen';
import { PastedLineEditorScreen } from './screens/pastedLineEditor/PastedLineEditorScreen';
import { PetDetailActions } from './screens/petDetail/PetDetailActions';
import { PetDetailScreen } from './screens/petDetail/PetDetailScreen';
import { PetEditorScreen } from './screens/petEditor/PetEditorScreen';
import { PhotoGridScreen } from './screens/photoGrid/PhotoGridScreen';
import { PolicyEditorScreen } from './screens/policyEditor/PolicyEditorScreen';
import { PolicyYearScreen } from './screens/policyYear/PolicyYearScreen';
import { RootScreen } from './screens/root/RootScreen';
import { rootViewAtom } from './screens/root/rootViewAtom';
import { SearchScreen } from './screens/search/SearchScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { StatusChangeScreen } from './screens/statusChange/StatusChangeScreen';
import { StatusPickerScreen } from './screens/statusPicker/StatusPickerScreen';
import { TermsEditorScreen } from './screens/termsEditor/TermsEditorScreen';
import { UpgradeScreen } from './screens/upgrade/UpgradeScreen';
import type { Services } from './services/services';
import { useServices } from './services/ServicesContext';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <AppRoutes />
    </AppProviders>
  );
}

function AppRoutes(): ReactElement {
  const { logger } = useServices();
  const isHomeShown = useAtomValue(rootViewAtom) === 'home';
  const renderGuardedScreen = useCallback(
    (route: Route) => <ErrorBoundary logger={logger}>{renderScreen(route)}</ErrorBoundary>,
    [logger],
  );
  return (
    <RouteStackView
      renderScreen={renderGuardedScreen}
      renderHeaderActions={(route) => renderHeaderActions(route, isHomeShown)}
    />
  );
}

function renderScreen(route: Route): ReactElement {
  switch (route.name) {
    case 'home':
      return <RootScreen />;
    case 'search':
      return <SearchScreen />;
    case 'petDetail':
      return <PetDetailScreen {...route} />;
    case 'petEditor':
      return <PetEditorScreen {...route} />;
    case 'policyEditor':
      return <PolicyEditorScreen {...route} />;
    case 'termsEditor':
      return <TermsEditorScreen {...route} />;
    case 'policyYear':
      return <PolicyYearScreen {...route} />;
    case 'claimEditor':
      return <ClaimEditorScreen {...route} />;
    case 'claimDetail':
      return <ClaimDetailScreen {...route} />;
    case 'claimMenu':
      return <ClaimMenuScreen {...route} />;
    case 'lineEditor':
      return <LineEditorScreen {...route} />;
    case 'invoicePaste':
      return <InvoicePasteScreen {...route} />;
    case 'pastedLineEditor':
      return <PastedLineEditorScreen {...route} />;
    case 'bulkDecision':
      return <BulkDecisionScreen {...route} />;
    case 'lineMove':
      return <LineMoveScreen {...route} />;
    case 'overrideEditor':
      return <OverrideEditorScreen {...route} />;
    case 'callNotes':
      return <CallNotesScreen {...route} />;
    case 'callLog':
      return <CallLogScreen {...route} />;
    case 'statusPicker':
      return <StatusPickerScreen {...route} />;
    case 'statusChange':
      return <StatusChangeScreen {...route} />;
    case 'eventEditor':
      return <EventEditorScreen {...route} />;
    case 'discrepancyHistory':
      return <DiscrepancyHistoryScreen {...route} />;
    case 'discrepancyResolution':
      return <DiscrepancyResolutionScreen {...route} />;
    case 'evidenceEditor':
      return <EvidenceEditorScreen {...route} />;
    case 'photoGrid':
      return <PhotoGridScreen {...route} />;
    case 'imageViewer':
      return <ImageViewerScreen {...route} />;
    case 'packet':
      return <PacketScreen {...route} />;
    case 'upgrade':
      return <UpgradeScreen {...route} />;
    case 'settings':
      return <SettingsScreen />;
    case 'legalDocument':
      return <LegalDocumentScreen {...route} />;
    case 'contact':
      return <ContactScreen />;
    case 'backupExport':
      return <BackupExportScreen />;
    case 'backupRestore':
      return <BackupRestoreScreen />;
    case 'dataDeletion':
      return <DataDeletionScreen />;
  }
}

function renderHeaderActions(route: Route, isHomeShown: boolean): ReactNode {
  switch (route.name) {
    case 'home':
      // iOS draws a button background even around a component that renders nothing.
      return isHomeShown ? <HomeActions /> : undefined;
    case 'petDetail':
      return <PetDetailActions petId={route.petId} />;
    case 'claimDetail':
      return <ClaimDetailActions claimId={route.claimId} />;
    default:
      return undefined;
  }
}
