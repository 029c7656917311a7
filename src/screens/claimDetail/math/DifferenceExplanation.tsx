import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import { describeCause } from '../../../domain/reconciliation/causes/describeCause';
import { describeNoMatch } from '../../../domain/reconciliation/causes/describeNoMatch';
import type { DifferenceCause } from '../../../domain/reconciliation/causes/differenceCause';
import { getCorrectionOffer } from '../../../domain/reconciliation/causes/getCorrectionOffer';
import { useNavigation } from '../../../navigation/useNavigation';
import { FormulaBox } from '../../common/FormulaBox';
import { useExplanation } from '../../common/useExplanation';
import { useFigureFormat } from '../../common/useFigureFormat';
import type { FigureProps } from './figureProps';
import { InsightCard } from './InsightCard';
import { useCorrection } from './useCorrection';

type DifferenceExplanationProps = { claimId: string; currency: string };

type ExplanationCardProps = FigureProps & { callButton: ReactNode };

function QuestionText({ question }: { question: string }): ReactElement {
  const nestedQuestion = question.replace(/“/g, '‘').replace(/”/g, '’');
  return <Text variant="secondary" color="secondaryText">{`Ask: “${nestedQuestion}”`}</Text>;
}

function CauseCard({
  cause,
  reconciliation,
  currency,
  callButton,
}: ExplanationCardProps & { cause: DifferenceCause }): ReactElement {
  const format = useFigureFormat(currency);
  const navigation = useNavigation();
  const saveCorrection = useCorrection(reconciliation.claim.id, format);
  const { title, formula, detail, question } = describeCause(cause, reconciliation, format);
  const offer = getCorrectionOffer(cause, format);
  const otherClaimId = cause.kind === 'offsetByOtherClaim' ? cause.otherClaim.id : undefined;

  return (
    <InsightCard
      icon={Lightbulb}
      tone={cause.isTentative ? 'neutral' : 'warning'}
      title={title}
      subtitle={detail}
    >
      <FormulaBox formula={formula} />
      <QuestionText question={question} />
      {offer || otherClaimId || callButton ? (
        <ButtonRow>
          {offer && (
            <Button
              label={offer.label}
              variant="secondary"
              isCompact
              onPress={() => saveCorrection(offer.correction)}
            />
          )}
          {otherClaimId && (
            <Button
              label="Open that claim"
              variant="secondary"
              isCompact
              onPress={() =>
                navigation.openRoute({
                  name: 'claimDetail',
                  claimId: otherClaimId,
                  initialTab: 'math',
                })
              }
            />
          )}
          {callButton}
        </ButtonRow>
      ) : null}
    </InsightCard>
  );
}

function NoMatchCard({ reconciliation, currency, callButton }: ExplanationCardProps): ReactElement {
  const format = useFigureFormat(currency);
  const { title, detail, figures, question } = describeNoMatch(reconciliation, format);
  return (
    <InsightCard icon={CircleQuestionMark} tone="neutral" title={title} subtitle={detail}>
      {figures.map(({ label, formula }) => (
        <FormulaBox key={label} label={label} formula={formula} />
      ))}
      <QuestionText question={question} />
      {callButton}
    </InsightCard>
  );
}

/** A card for each cause of a flagged claim's difference, or one that says that none matches. */
export function DifferenceExplanation({
  claimId,
  currency,
}: DifferenceExplanationProps): ReactElement | null {
  const explanation = useExplanation(claimId);
  const navigation = useNavigation();
  if (explanation === undefined) return null;

  const { reconciliation, causes } = explanation;
  const figureProps = { reconciliation, currency };
  const callButton = (
    <Button
      label="Prepare a call"
      icon={Phone}
      variant="secondary"
      isCompact
      onPress={() => navigation.openRoute({ name: 'callNotes', claimId })}
    />
  );

  if (causes.length === 0) return <NoMatchCard {...figureProps} callButton={callButton} />;
  return (
    <>
      {causes.map((cause, index) => (
        <CauseCard
          key={index}
          {...figureProps}
          cause={cause}
          callButton={index === 0 ? callButton : null}
        />
      ))}
    </>
  );
}
