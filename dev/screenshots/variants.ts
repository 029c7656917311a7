export type Variant = {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
};

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const LAYOUTS = [
  { suffix: '', viewport: DEFAULT_VIEWPORT, fontScale: 1 },
  { suffix: '-320', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { suffix: '-200', viewport: DEFAULT_VIEWPORT, fontScale: 2 },
  { suffix: '-320-200', viewport: SMALL_VIEWPORT, fontScale: 2 },
];

export const VARIANTS: Variant[] = LAYOUTS.flatMap(({ suffix, ...layout }) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: colorScheme + suffix,
    colorScheme,
    ...layout,
  })),
);
