import type { LegalDocument } from './legalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  summary:
    'Your records stay on this phone. The app has no account, analytics, tracking, advertising or cloud sync, and we cannot see your records.',
  sections: [
    {
      heading: 'What the app keeps',
      paragraphs: [
        'The pets, policies, claims, notes, photos and documents that you add are kept in the app’s private storage, along with your settings and the store’s record of your Pro purchase.',
        'It keeps up to two recent copies of your records, to recover from a storage fault. Something that you delete can stay in those copies, or in unused parts of that storage, until it is overwritten or you delete all data.',
        'It also keeps a short log of technical errors. The log holds none of your entries and is never sent anywhere.',
        'All of this is left out of your phone’s cloud backup. A direct transfer from this phone to a new one may include it.',
      ],
    },
    {
      heading: 'Photos, camera and files',
      paragraphs: [
        'The app asks for the camera or your photo library only when you add a picture. It keeps a copy of each picture that you choose, without its location or camera details. A PDF is kept as it is, with its file name.',
        'It reads the clipboard only when you choose to paste.',
      ],
    },
    {
      heading: 'Reminders',
      paragraphs: [
        'Reminders are off until you turn them on. They are scheduled on this phone and show no name, amount or condition.',
      ],
    },
    {
      heading: 'What you share',
      paragraphs: [
        'Appeal packets and backups are made on this phone, and leave it only when you share them. They are not encrypted, so anyone who has the file can read it. The app or person that you send one to handles it under their own rules. The app deletes its own copy the next time it starts.',
        'An attached PDF goes into a packet with all of its text, including text that was only covered up or cropped in another app.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Your phone’s app store handles the payment for Pro, under its own privacy policy. Each time you open or return to the app, it asks that store whether you own Pro. It sends none of your records, and never sees your payment details.',
      ],
    },
    {
      heading: 'When you contact us',
      paragraphs: [
        'The contact form sends your subject, your message, your email address if you give one, and the app’s version number. It goes over an encrypted connection to our mail provider, which can pass your internet address and the time on to us with the message.',
        'We use your message only to answer you and to fix the app. To see or delete a message that you sent, write to us again with the same email address.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        '“Delete all data” in Settings removes your records, attachments, packets, recovery copies, log and reminders from this phone, and keeps Pro. Uninstalling the app also removes your data. Neither reaches files that you have already shared.',
      ],
    },
    {
      heading: 'Changes and questions',
      paragraphs: [
        'This policy changes only with an update to the app. For any question, use “Contact us” in Settings.',
      ],
    },
  ],
};
