import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { FieldGroup } from '../../components/form/FieldGroup';
import { useFormatter } from '../../components/hooks/useFormatter';
import { ListRow } from '../../components/ListRow';
import { describeTerms } from '../../domain/format/describeTerms';
import type { Policy } from '../../domain/records/policy';
import { useNavigation } from '../../navigation/useNavigation';

/** Each dated set of the policy's terms, latest first. */
export function TermsList({ policy }: { policy: Policy }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const termsDates = [
    policy.startDate,
    ...policy.termChanges.map(({ effectiveDate }) => effectiveDate),
  ]
    .sort()
    .reverse();
  return (
    <FieldGroup
      label="Each claim uses the terms of its treatment date"
      hint="For a renewal, open the latest terms and change them."
    >
      <CardList>
        {termsDates.map((termsDate) => (
          <ListRow
            key={termsDate}
            title={`From ${formatter.formatDate(termsDate)}`}
            subtitle={describeTerms(policy, termsDate, formatter)}
            onPress={() =>
              navigation.openRoute({ name: 'termsEditor', policyId: policy.id, termsDate })
            }
          />
        ))}
      </CardList>
    </FieldGroup>
  );
}
