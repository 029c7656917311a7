import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFAnnotation,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFPage,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import type { Rectangle } from './fitExhibitPage';

/** A viewer draws these even without an appearance stream, and they can cover the page's text. */
const OPAQUE_SUBTYPES = ['Square', 'Circle', 'Polygon', 'Ink', 'FreeText', 'Redact'].map((name) =>
  PDFName.of(name),
);

function getAppearance(annotation: PDFAnnotation): PDFStream | undefined {
  const normal = annotation.AP()?.lookup(PDFName.of('N'));
  const state = annotation.getAppearanceState();
  const appearance = normal instanceof PDFDict && state ? normal.lookup(state) : normal;
  return appearance instanceof PDFStream ? appearance : undefined;
}

/** Returns the bounds of the appearance's `BBox` after its `Matrix` (ISO 32000-1, 12.5.5). */
function getTransformedBounds(appearance: PDFStream): Rectangle {
  const box = appearance.dict.lookup(PDFName.of('BBox'), PDFArray).asRectangle();
  const matrix = appearance.dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
  if (matrix === undefined) return box;
  const getEntry = (index: number): number => matrix.lookup(index, PDFNumber).asNumber();
  const cornerXs: number[] = [];
  const cornerYs: number[] = [];
  for (const x of [box.x, box.x + box.width]) {
    for (const y of [box.y, box.y + box.height]) {
      cornerXs.push(getEntry(0) * x + getEntry(2) * y + getEntry(4));
      cornerYs.push(getEntry(1) * x + getEntry(3) * y + getEntry(5));
    }
  }
  const x = Math.min(...cornerXs);
  const y = Math.min(...cornerYs);
  return { x, y, width: Math.max(...cornerXs) - x, height: Math.max(...cornerYs) - y };
}

function drawAppearance(page: PDFPage, appearance: PDFStream, target: Rectangle): void {
  const bounds = getTransformedBounds(appearance);
  if (bounds.width === 0 || bounds.height === 0) return;
  const xScale = target.width / bounds.width;
  const yScale = target.height / bounds.height;
  const xOffset = target.x - bounds.x * xScale;
  const yOffset = target.y - bounds.y * yScale;
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const objectName = page.node.newXObject('Annotation', page.doc.context.register(appearance));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(xScale, 0, 0, yScale, xOffset, yOffset),
    drawObject(objectName),
    popGraphicsState(),
  );
}

/**
 * Draws the visible annotations of `page` into its content. An embedded page has no annotations,
 * so it would otherwise lose its filled form fields, signatures and markup.
 */
export function flattenAnnotations(page: PDFPage): void {
  for (const entry of page.node.Annots()?.asArray() ?? []) {
    const dictionary = page.doc.context.lookup(entry);
    if (!(dictionary instanceof PDFDict)) continue;
    const annotation = PDFAnnotation.fromDict(dictionary);
    if (annotation.hasFlag(AnnotationFlags.Hidden | AnnotationFlags.NoView)) continue;
    const appearance = getAppearance(annotation);
    const subtype = dictionary.lookupMaybe(PDFName.of('Subtype'), PDFName);
    if (appearance !== undefined) {
      drawAppearance(page, appearance, annotation.getRectangle());
    } else if (subtype !== undefined && OPAQUE_SUBTYPES.includes(subtype)) {
      throw new Error(`annotation of subtype ${subtype.asString()} has no appearance stream`);
    }
  }
}
