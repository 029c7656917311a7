import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/hooks/useFormatter';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { MonthlyPayment } from '../../domain/policyYear/sumMonthlyPayments';
import { SPACING } from '../../theme/metrics';
import { getTextStyle } from '../../theme/typography';
import { MONTH_BAR_GAP, MonthBars } from './MonthBars';

type MonthlyChartProps = { monthlyPayments: MonthlyPayment[]; currency: string };

function formatMonth({ monthStartDate }: MonthlyPayment): string {
  return format(toLocalDate(monthStartDate), 'MMMM yyyy');
}

export function MonthlyChart({ monthlyPayments, currency }: MonthlyChartProps): ReactElement {
  const { formatMoney } = useFormatter();
  // The month initials cannot grow with large text, so the list starts open there.
  const isStacked = useIsStackedLayout();
  const [isListVisible = isStacked, setIsListVisible] = useState<boolean>();
  const paidMonths = monthlyPayments.filter((month) => month.paidCents > 0);
  const spokenAmounts = paidMonths
    .map((month) => `${formatMonth(month)}, ${formatMoney(month.paidCents, currency)}`)
    .join('; ');

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Paid by month of treatment: ${spokenAmounts || 'no payments'}`}
      >
        <MonthBars values={monthlyPayments.map((month) => month.paidCents)} />
        <View style={styles.axis}>
          {monthlyPayments.map((month) => (
            <Text
              key={month.monthStartDate}
              color="secondaryText"
              align="center"
              style={styles.initial}
            >
              {formatMonth(month).charAt(0)}
            </Text>
          ))}
        </View>
      </View>
      {paidMonths.length > 0 && (
        <View style={!isListVisible && styles.closedToggle}>
          <SplitRow
            trailing={
              <Button
                variant="plain"
                isCompact
                label={isListVisible ? 'Hide amounts' : 'Show amounts'}
                onPress={() => setIsListVisible(!isListVisible)}
              />
            }
          >
            <Text variant="caption" color="secondaryText">
              By month of treatment
            </Text>
          </SplitRow>
        </View>
      )}
      {isListVisible && (
        <View style={styles.list}>
          {paidMonths.map((month) => (
            <SplitRow
              key={month.monthStartDate}
              trailing={
                <MoneyText
                  variant="secondaryStrong"
                  amountCents={month.paidCents}
                  currency={currency}
                />
              }
            >
              <Text variant="secondary">{formatMonth(month)}</Text>
            </SplitRow>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: MONTH_BAR_GAP, marginTop: SPACING.xs },
  initial: { ...getTextStyle('caption', 1), flex: 1 },
  closedToggle: { marginBottom: -SPACING.md },
  list: { gap: SPACING.sm },
});
