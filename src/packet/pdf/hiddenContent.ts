import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFStream,
} from '@cantoo/pdf-lib';

/** XMP (author, location, edit history) and an editing program's own copy of the content. */
const METADATA_KEYS = ['Metadata', 'PieceInfo'].map((key) => PDFName.of(key));

function listNestedDictionaries(object: PDFObject): PDFDict[] {
  if (object instanceof PDFStream) return listNestedDictionaries(object.dict);
  if (object instanceof PDFArray) return object.asArray().flatMap(listNestedDictionaries);
  if (object instanceof PDFDict)
    return [object, ...object.values().flatMap(listNestedDictionaries)];
  return [];
}

function listDictionaries(document: PDFDocument): PDFDict[] {
  return document.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => listNestedDictionaries(object));
}

function hasName(dictionary: PDFDict, key: string, names: string[]): boolean {
  const value = dictionary.lookup(PDFName.of(key));
  return names.some((name) => value === PDFName.of(name));
}

/** Whether `dictionary` can hide content of a layer that is on (ISO 32000-1, 8.11). */
function isHidingRule(dictionary: PDFDict): boolean {
  if (hasName(dictionary, 'ViewState', ['OFF'])) return true;
  return (
    hasName(dictionary, 'Type', ['OCMD']) &&
    (hasName(dictionary, 'P', ['AnyOff', 'AllOff']) || dictionary.has(PDFName.of('VE')))
  );
}

/** Whether `document` has optional content that a viewer hides. A copied page would show it. */
export function hasHiddenLayer(document: PDFDocument): boolean {
  return (
    document.getOptionalContentGroups().some(({ visible }) => !visible) ||
    listDictionaries(document).some(isHidingRule)
  );
}

/** Removes the metadata of images, fonts and drawings, which copying a page would carry along. */
export function removeMetadata(document: PDFDocument): void {
  for (const dictionary of listDictionaries(document)) {
    for (const key of METADATA_KEYS) dictionary.delete(key);
  }
}
