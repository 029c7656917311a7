import type { OverrideKind } from '../../domain/reconciliation/overrideKind';

type OverrideWording = { label: string; explanation: string; emptyMessage: string };

export const OVERRIDE_WORDINGS: Record<OverrideKind, OverrideWording> = {
  allowed: {
    label: 'Allowed total',
    explanation:
      'For a statement that gives one allowed total instead of a decision on each line. It replaces the sum of the lines.',
    emptyMessage: 'Enter the allowed total from the statement',
  },
  deductible: {
    label: 'Deductible left before this claim',
    explanation:
      'For when your insurer’s statement differs, or you had paid some of the deductible on claims that are not in this app. Later claims continue from this amount.',
    emptyMessage: 'Enter the amount that was left, or 0 if it was met',
  },
  annualLimit: {
    label: 'Annual limit left before this claim',
    explanation:
      'For when your insurer’s statement differs, or claims that are not in this app used some of the limit. Later claims in this policy year continue from this amount.',
    emptyMessage: 'Enter the amount that was left',
  },
};
