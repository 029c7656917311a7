import type { PageLayout } from '../services/pdfPrinter';

const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };

/** The bottom margin holds the stamped footer. */
export const PAGE_MARGINS = { top: 48, right: 48, bottom: 64, left: 48 };

export function getPageLayout(regionCode: string): PageLayout {
  const size = LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
  return { ...size, margins: PAGE_MARGINS };
}
