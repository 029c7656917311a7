import type { LegalDocument } from './legalDocument';

export const TERMS_OF_USE: LegalDocument = {
  summary:
    'The app organizes the facts that you enter and does arithmetic on them. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Not advice',
      paragraphs: [
        'The app does not decide coverage, and gives no legal, insurance, financial or veterinary advice. It is not connected with any insurer or clinic, and it does not file claims or appeals.',
      ],
    },
    {
      heading: 'Check the figures',
      paragraphs: [
        'Every expected amount, explanation and deadline comes from your own entries. Your policy may have terms that the app does not calculate, so its figures can differ from your insurer’s. Check figures, dates and terms against your documents before you rely on them or share them.',
        'Your phone can delay or block a reminder, so keep your own note of important dates.',
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'Your records belong to you, and you choose who receives them. This phone holds the only copy unless you export a backup. We cannot recover records from a phone that is lost or erased, or after the app is removed.',
      ],
    },
    {
      heading: 'Free and Pro',
      paragraphs: [
        'The free version holds one pet, one policy and one sent claim, with any number of drafts. Pro removes those limits and adds attachments, the policy year, discrepancy history and the appeal packet.',
        'Pro is a single payment, with no subscription. It belongs to the store account that bought it. You can restore it on any device that uses that account, but it does not move to a different app store.',
        'The store handles payments and refunds under its own terms. After a refund, you can still read, edit and export your pets, policies and claims.',
      ],
    },
    {
      heading: 'Using the app',
      paragraphs: [
        'You may use the app to keep records for pets in your care. Add and share only material that you have the right to use, and do not use the contact form for spam or abuse.',
      ],
    },
    {
      heading: 'Warranty and liability',
      paragraphs: [
        'The app is provided as it is, without a promise that it is free of errors or that a claim or appeal will succeed. As far as the law allows, we are not liable for an insurer’s decision, a missed deadline or lost records.',
        'Nothing in these terms limits your rights as a consumer where you live.',
      ],
    },
    {
      heading: 'Changes and questions',
      paragraphs: [
        'These terms change only with an update to the app. For any question, use “Contact us” in Settings.',
      ],
    },
  ],
};
