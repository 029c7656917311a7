import type { PageLayout } from '../../services/pdfPrinter';

export type Size = { width: number; height: number };
export type Rectangle = Size & { x: number; y: number };

export type ExhibitPlacement = { pageSize: [number, number]; contentBox: Rectangle };

/**
 * Scales content of `contentSize` to fit between the margins, at the top of the page.
 * Wide content gets a landscape page.
 */
export function fitExhibitPage(contentSize: Size, layout: PageLayout): ExhibitPlacement {
  if (!(contentSize.width > 0 && contentSize.height > 0)) {
    throw new Error(`contentSize ${contentSize.width}x${contentSize.height} has no area`);
  }
  const { top, right, bottom, left } = layout.margins;
  const isLandscape = contentSize.width > contentSize.height;
  const pageWidth = isLandscape ? layout.height : layout.width;
  const pageHeight = isLandscape ? layout.width : layout.height;
  const scale = Math.min(
    (pageWidth - left - right) / contentSize.width,
    (pageHeight - top - bottom) / contentSize.height,
  );
  const width = contentSize.width * scale;
  const height = contentSize.height * scale;
  return {
    pageSize: [pageWidth, pageHeight],
    contentBox: { x: (pageWidth - width) / 2, y: pageHeight - top - height, width, height },
  };
}
