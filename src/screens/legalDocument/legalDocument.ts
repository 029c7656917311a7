export type LegalDocument = {
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};
