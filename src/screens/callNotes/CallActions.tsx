import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { Policy } from '../../domain/records/policy';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';

export function CallActions({
  claimId,
  policy,
}: {
  claimId: string;
  policy: Policy;
}): ReactElement {
  const { linkOpener, toaster } = useServices();
  const navigation = useNavigation();
  const phoneNumber = policy.claimsPhoneNumber;

  async function dialNumber(number: string): Promise<void> {
    const isDialed = await linkOpener.dialPhoneNumber(number);
    if (!isDialed) toaster.showError('Could not start the call');
  }

  return (
    <ButtonRow>
      <Button
        label="Log this call"
        variant={phoneNumber === undefined ? 'primary' : 'secondary'}
        onPress={() => navigation.openRoute({ name: 'callLog', claimId })}
      />
      {phoneNumber !== undefined && (
        <Button
          label="Call"
          accessibilityLabel={`Call ${phoneNumber}`}
          icon={Phone}
          onPress={() => dialNumber(phoneNumber)}
        />
      )}
    </ButtonRow>
  );
}
