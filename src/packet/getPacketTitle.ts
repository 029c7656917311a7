import { removeAccents } from '../domain/text/removeAccents';
import type { PacketRecords } from './packetContent';

type PacketSubject = Pick<PacketRecords, 'pet' | 'claim'>;

const MAX_FILE_NAME_PART_LENGTH = 40;

export function getPacketTitle({ pet, claim }: PacketSubject): string {
  const claimReference = claim.insurerClaimNo ? `, claim ${claim.insurerClaimNo}` : '';
  return `Appeal packet for ${pet.name}${claimReference}`;
}

function toAsciiWords(text: string): string[] {
  return (
    removeAccents(text)
      .slice(0, MAX_FILE_NAME_PART_LENGTH)
      .match(/[A-Za-z0-9]+/g) ?? []
  );
}

/** `Appeal-packet-Biscuit-2026-10-14.pdf`. The document viewer needs an ASCII file name. */
export function getPacketFileName({ pet, claim }: PacketSubject): string {
  const words = [pet.name, claim.insurerClaimNo ?? claim.treatmentDate].flatMap(toAsciiWords);
  return `${['Appeal', 'packet', ...words].join('-')}.pdf`;
}
