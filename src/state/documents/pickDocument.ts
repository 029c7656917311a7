import { formatFileSize } from '../../domain/format/formatFileSize';
import type { DocumentKind } from '../../services/documentPicker';
import { quoteText } from '../../storage/validation/quoteText';
import type { CommandContext } from '../commandContext';
import { type CommandResult, createSuccess, rejectInput } from '../commandResult';

/** `uri` is a temporary copy that the caller moves or deletes. */
export type PickedDocument = { uri: string; name: string };

/** The value is undefined when the user cancels the picker. */
export async function pickDocument(
  { services }: CommandContext,
  kind: DocumentKind,
  maxSizeBytes: number,
): Promise<CommandResult<PickedDocument | undefined>> {
  try {
    const result = await services.documentPicker.pickDocument(kind, maxSizeBytes);
    if (result.status === 'cancelled') return createSuccess(undefined);
    if (result.status === 'picked') return createSuccess(result);
    return rejectInput(
      `${quoteText(result.name)} is larger than ${formatFileSize(maxSizeBytes)}. Choose a smaller file.`,
    );
  } catch (error) {
    services.logger.logError('documentPicker.pickFailed', error);
    return rejectInput(
      'The file couldn’t be copied. Check that it has finished downloading and that this phone has free space.',
    );
  }
}
