/** All lengths are in points. */
export type PageLayout = {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
};

export type PdfPrinter = {
  /**
   * Resolves to the URI of a temporary PDF that the caller deletes. Rejects on failure or timeout.
   * Android ignores `layout.margins`, so `html` repeats them in an `@page` rule.
   */
  printHtml: (html: string, layout: PageLayout) => Promise<string>;
};
