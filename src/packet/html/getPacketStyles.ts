import type { PageLayout } from '../../services/pdfPrinter';
import type { Html } from './html';

const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 10pt/1.4 -apple-system, Roboto, Inter, "Helvetica Neue", Arial, sans-serif;
  color: #15211d;
  text-rendering: geometricPrecision;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
header { padding-bottom: 10pt; border-bottom: 1.5pt solid #0d5f51; }
h1 { font-size: 22pt; line-height: 1.2; letter-spacing: -0.3pt; color: #0d5f51; }
h2 { margin: 18pt 0 6pt; font-size: 13pt; break-after: avoid; }
h3 { margin: 12pt 0 4pt; font-size: 10pt; break-after: avoid; }
p { orphans: 3; widows: 3; }
.subject { margin-top: 2pt; font-size: 12pt; font-weight: 600; }
.secondary { font-size: 9pt; font-weight: 400; color: #56625d; }
.remark { margin-top: 6pt; break-before: avoid; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; }
.unbroken { break-inside: avoid; }

.facts { display: flex; flex-wrap: wrap; margin-top: 4pt; }
.facts div { width: 33.33%; padding: 6pt 10pt 0 0; break-inside: avoid; }
dt { font-size: 8.5pt; color: #56625d; }
dd { font-weight: 500; }
.figures .facts div { width: 25%; padding-right: 4pt; }
.figures dd { font-size: 11pt; font-weight: 600; }

table { width: 100%; border-collapse: collapse; }
tbody { break-inside: avoid; border-bottom: 0.5pt solid #d5d2c8; }
tr { break-inside: avoid; }
th, td { padding: 4pt 10pt 4pt 0; text-align: left; vertical-align: baseline; }
th:last-child, td:last-child { padding-right: 0; }
thead { border-bottom: 0.75pt solid #15211d; }
thead th { font-size: 8.5pt; font-weight: 600; color: #56625d; }
.headless { border-top: 0.75pt solid #15211d; }
.narrow, .amount { width: 1%; white-space: nowrap; }
.narrow { padding-right: 16pt; }
.amount { padding-left: 10pt; text-align: right; font-variant-numeric: tabular-nums; }
.notes { break-inside: auto; }
.notes td { padding-top: 0; }
.notes p { padding-left: 7pt; border-left: 1.5pt solid #d5d2c8; font-size: 9pt; }
.notes p + p { margin-top: 3pt; }
.notes .disputed { border-color: #5b36a8; }
.total { font-weight: 700; break-before: avoid; }
b { font-weight: 600; }

.highlight { padding: 3pt 12pt; border-radius: 6pt; background: #f6f4ef; font-weight: 600; }
.highlight td { padding-top: 6pt; padding-bottom: 6pt; vertical-align: middle; }
.highlight tbody:last-child { border-bottom: 0; }
.highlight tbody:last-child .amount { font-size: 16pt; font-weight: 700; color: #0d5f51; }
`;

export function getPacketStyles({ width, height, margins }: PageLayout): Html {
  const margin = `${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`;
  return {
    markup: `<style>@page { size: ${width}pt ${height}pt; margin: ${margin}; }${STYLES}</style>`,
  };
}
