import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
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
  const { linkOpener } = useServices();
  const navigation = useNavigation();
  const [hasDialFailed, setHasDialFailed] = useState(false);
  const phoneNumber = policy.claimsPhoneNumber;

  return (
    <>
      {hasDialFailed && (
        <Notice
          tone="warning"
          isAnnounced
          message={`This device can’t call ${phoneNumber ?? 'that number'}. Dial it on a phone.`}
        />
      )}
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
            onPress={async () => setHasDialFailed(!(await linkOpener.dialPhoneNumber(phoneNumber)))}
          />
        )}
      </ButtonRow>
    </>
  );
}
