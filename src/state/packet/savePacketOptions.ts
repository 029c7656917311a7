import { MAX_NOTE_LENGTH } from '../../domain/inputLimits';
import { getPacketOptions } from '../../domain/packet/packetOptions';
import type { PacketOptions } from '../../domain/records/claim';
import type { CommandContext } from '../commandContext';
import {
  type CommandResult,
  RECORD_NOT_FOUND,
  rejectInput,
  requirePro,
  SUCCESS,
} from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

/** Saves `changes` and keeps the claim's other packet options. */
export function savePacketOptions(
  context: CommandContext,
  claimId: string,
  changes: Partial<PacketOptions>,
): CommandResult {
  return runTransaction(context, (transaction) => {
    if (!transaction.isPro) return requirePro('appealPacket');
    const claim = transaction.getRecord('claims', claimId);
    if (claim === undefined) return RECORD_NOT_FOUND;
    const packetOptions = { ...getPacketOptions(claim), ...changes };
    if (packetOptions.coverNote.length > MAX_NOTE_LENGTH) {
      return rejectInput('Shorten the cover note to 10,000 characters or fewer', 'coverNote');
    }
    transaction.putRecord('claims', { ...claim, packetOptions });
    return SUCCESS;
  });
}
