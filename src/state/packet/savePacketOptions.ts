import { MAX_NOTE_LENGTH } from '../../domain/inputLimits';
import type { PacketOptions } from '../../domain/records/claim';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { RECORD_NOT_FOUND, rejectInput, requirePro, SUCCESS } from '../commandResults';
import { runTransaction } from '../transaction/runTransaction';

export function savePacketOptions(
  context: CommandContext,
  claimId: string,
  packetOptions: PacketOptions,
): CommandResult {
  return runTransaction(context, (transaction) => {
    if (!transaction.isPro) return requirePro('appealPacket');
    const claim = transaction.getRecord('claims', claimId);
    if (claim === undefined) return RECORD_NOT_FOUND;
    if (packetOptions.coverNote.length > MAX_NOTE_LENGTH) {
      return rejectInput('Shorten the cover note to 10,000 characters or fewer', 'coverNote');
    }
    transaction.putRecord('claims', { ...claim, packetOptions });
    return SUCCESS;
  });
}
