import type { ColorName } from './colors';

export type Tone = 'accent' | 'danger' | 'warning' | 'info' | 'appeal' | 'neutral';

/** The text and fill colours that are used together for each tone. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; fill: ColorName }> = {
  accent: { foreground: 'accent', fill: 'accentFill' },
  danger: { foreground: 'danger', fill: 'dangerFill' },
  warning: { foreground: 'warning', fill: 'warningFill' },
  info: { foreground: 'info', fill: 'infoFill' },
  appeal: { foreground: 'appeal', fill: 'appealFill' },
  neutral: { foreground: 'secondaryText', fill: 'muted' },
};
