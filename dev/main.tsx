import { createStore } from 'jotai/vanilla';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { PRO_PRODUCT_ID } from '../src/domain/pro/proFeature';
import { isProAtom } from '../src/state/entitlement/entitlementAtom';
import { storeEntitlement } from '../src/state/entitlement/storeEntitlement';
import { loadStoredData } from '../src/state/load/loadStoredData';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { applyFailure } from './failures';
import { loadSampleData, SAMPLE_VARIANTS } from './sampleData';
import { fontScaleAtom, previewStore } from './standIns/previewState';

declare global {
  interface Window {
    /** Lets screenshot scenes change a service or the text size after launch. */
    preview: { services: PreviewServices; setFontScale: (fontScale: number) => void };
  }
}

/** Applies the `sample` and `pro` parameters to the browser's stored data. */
function prepareStoredData(services: PreviewServices, parameters: URLSearchParams): void {
  const sampleVariant = SAMPLE_VARIANTS.find((variant) => variant === parameters.get('sample'));
  if (sampleVariant !== undefined) {
    services.recordStore.eraseAll();
    services.entitlementStore.eraseAll();
    services.fileStore.files.clear();
  }

  const context = { store: createStore(), services };
  loadStoredData(context);
  if (parameters.has('pro')) storeEntitlement(context, { isPro: true, productId: PRO_PRODUCT_ID });
  if (sampleVariant !== undefined) loadSampleData(context, sampleVariant);
  if (context.store.get(isProAtom)) services.purchaseService.ownership = 'owned';
}

const url = new URL(location.href);
const services = await createPreviewServices(url.searchParams);
prepareStoredData(services, url.searchParams);
for (const failureName of url.searchParams.getAll('fail')) applyFailure(services, failureName);

window.preview = {
  services,
  setFontScale: (fontScale) => previewStore.set(fontScaleAtom, fontScale),
};
window.preview.setFontScale(Number(url.searchParams.get('textScale') ?? 1));

// A reload must keep the changes that were made to the sample.
url.searchParams.delete('sample');
history.replaceState(null, '', url);

const rootElement = document.getElementById('root');
if (rootElement === null) throw new Error('index.html has no element with id "root"');
createRoot(rootElement).render(<App services={services} />);
