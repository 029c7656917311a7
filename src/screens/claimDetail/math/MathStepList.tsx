import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../../components/CardList';
import { MoneyText } from '../../../components/MoneyText';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeMathSteps } from '../../../domain/reconciliation/describeMathSteps';
import type { MathStep } from '../../../domain/reconciliation/mathStep';
import type { TimelineEvent } from '../../../domain/records/timelineEvent';
import { useNavigation } from '../../../navigation/useNavigation';
import { useFigureFormat } from '../../common/useFigureFormat';
import type { FigureProps } from './figureProps';

type MathStepRowProps = { step: MathStep; claimId: string; currency: string };

function MathStepRow({ step, claimId, currency }: MathStepRowProps): ReactElement {
  const navigation = useNavigation();
  const { kind, label, formula, amountCents, overrideKind } = step;
  const isResult = kind === 'expected' || (kind === 'difference' && amountCents !== undefined);
  const color = kind === 'difference' && (amountCents ?? 0) < 0 ? 'danger' : 'text';
  const amount = amountCents !== undefined && (
    <MoneyText
      variant={isResult ? 'section' : 'bodyStrong'}
      color={color}
      amountCents={amountCents}
      currency={currency}
      hasPlusSign={kind === 'difference'}
    />
  );
  const content = (
    <>
      <SplitRow trailing={amount}>
        <Text variant={isResult ? 'section' : 'bodyMedium'} color={color}>
          {label}
        </Text>
      </SplitRow>
      <SplitRow
        alignItems="flex-start"
        trailing={
          overrideKind && (
            <Text variant="secondaryStrong" color="accent">
              Adjust
            </Text>
          )
        }
      >
        <Text variant="secondary" color="secondaryText">
          {formula}
        </Text>
      </SplitRow>
    </>
  );

  if (overrideKind === undefined) {
    return (
      <View accessible testID={`math.${kind}`} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID={`math.${kind}`}
      style={styles.row}
      onPress={() => navigation.openRoute({ name: 'overrideEditor', claimId, overrideKind })}
    >
      {content}
    </Touchable>
  );
}

export function MathStepList({
  reconciliation,
  currency,
  events,
}: FigureProps & { events: TimelineEvent[] }): ReactElement {
  const format = useFigureFormat(currency);
  return (
    <CardList>
      {describeMathSteps(reconciliation, format, events).map((step) => (
        <MathStepRow
          key={step.kind}
          step={step}
          claimId={reconciliation.claim.id}
          currency={currency}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
});
