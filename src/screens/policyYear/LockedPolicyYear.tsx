import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ProLockedState, UnlockProButton } from '../common/ProLockedState';
import { MonthBars } from './MonthBars';

const BENEFITS = [
  'How much of your deductible is met',
  'What is left of your limits',
  'What was reimbursed against billed',
  'Your claims by status, year by year',
];

const EXAMPLE_BAR_VALUES = [0, 9, 3, 0, 2, 6, 10, 4, 0, 0, 5, 2];

export function LockedPolicyYear(): ReactElement {
  return (
    <Screen footer={<UnlockProButton proFeature="policyYear" />}>
      <ProLockedState
        icon={ChartColumn}
        title="Your whole year at a glance"
        message="Pro adds up every claim on a policy, with the same figures as the Math tab."
        benefits={BENEFITS}
      />
      <Card>
        <Text variant="secondary" color="secondaryText">
          Example: paid by month
        </Text>
        <MonthBars values={EXAMPLE_BAR_VALUES} />
      </Card>
    </Screen>
  );
}
