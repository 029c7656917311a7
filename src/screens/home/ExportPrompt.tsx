import { useAtomValue } from 'jotai/react';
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
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';

type PromptContent = { tone: Tone; title: string; subtitle: string };

const PROMPTS: Record<ExportOffer, PromptContent> = {
  firstSentClaim: {
    tone: 'accent',
    title: 'Keep a copy of your records',
    subtitle: 'They’re only on this phone, and not in its cloud backup.',
  },
  unexportedChanges: {
    tone: 'warning',
    title: 'Time for a backup',
    subtitle: `Some changes have been only on this phone for ${EXPORT_OFFER_INTERVAL_DAYS} days or more.`,
  },
};

/** Offers an export when one is due. */
export function ExportPrompt(): ReactElement | null {
  const context = useCommandContext();
  const { openRoute } = useNavigation();
  const { reportFailure } = useCommandFeedback();
  const offer = useAtomValue(exportOfferAtom);
  if (offer === undefined) return null;

  function dismissOffer(): void {
    const result = dismissExportOffer(context);
    if (!result.ok) reportFailure(result);
  }

  return (
    <Card style={styles.card}>
      <ListRow icon={ShieldCheck} {...PROMPTS[offer]} />
      <ButtonRow>
        <Button isCompact variant="plain" label="Not now" onPress={dismissOffer} />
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
