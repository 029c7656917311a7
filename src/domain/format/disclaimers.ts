export const APP_DISCLAIMER =
  'This app only organizes facts. It does not decide coverage or give legal, insurance, financial or veterinary advice. Check figures and terms before you share them.';

export const FIGURES_DISCLAIMER = 'Figures from your entries; not a coverage decision.';
