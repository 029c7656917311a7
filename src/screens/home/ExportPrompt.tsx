import { useAtomValue } from 'jotai/react';
import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { EXPORT_OFFER_INTERVAL_DAYS, type ExportOffer } from '../../domain/backup/getExportOffer';
import { useNavigation } from '../../navigation/useNavigation';
import { dismissExportOffer, exportOfferAtom } from '../../state/backup/exportOffer';
import { isReadOnlyAtom } from '../../state/load/loadStatusAtom';
import { tryRollBack } from '../../state/transaction/tryWrite';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';

type PromptContent = { icon: LucideIcon; tone: Tone; title: string; subtitle: string };

const PROMPTS: Record<ExportOffer | 'readOnly', PromptContent> = {
  firstSentClaim: {
    icon: ShieldCheck,
    tone: 'accent',
    title: 'Keep a copy of your records',
    subtitle: 'They’re only on this phone, and not in its cloud backup.',
  },
  unexportedChanges: {
    icon: ShieldCheck,
    tone: 'warning',
    title: 'Time for a backup',
    subtitle: `Some changes have been only on this phone for ${EXPORT_OFFER_INTERVAL_DAYS} days or more.`,
  },
  readOnly: {
    icon: HardDrive,
    tone: 'danger',
    title: 'Changes can’t be saved right now',
    subtitle: 'Free up storage on your phone. You can still read and export your records.',
  },
};

/** Offers an export when one is due, and while the store is read-only. */
export function ExportPrompt(): ReactElement | null {
  const context = useCommandContext();
  const { openRoute } = useNavigation();
  const { reportFailure } = useCommandFeedback();
  const offer = useAtomValue(exportOfferAtom);
  const isReadOnly = useAtomValue(isReadOnlyAtom);
  const promptName = isReadOnly ? 'readOnly' : offer;
  if (promptName === undefined) return null;

  function retryRollback(): void {
    if (!tryRollBack(context)) context.services.toaster.showError('Still can’t save');
  }

  function dismissOffer(): void {
    const result = dismissExportOffer(context);
    if (!result.ok) reportFailure(result);
  }

  return (
    <Card style={styles.card}>
      <ListRow {...PROMPTS[promptName]} />
      <ButtonRow>
        <Button
          isCompact
          variant="plain"
          label={isReadOnly ? 'Try again' : 'Not now'}
          onPress={isReadOnly ? retryRollback : dismissOffer}
        />
        <Button
          isCompact
          variant="secondary"
          label="Export backup"
          onPress={() => openRoute({ name: 'backupExport' })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
});
