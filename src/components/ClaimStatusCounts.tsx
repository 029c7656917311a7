import type { ReactElement } from 'react';

import { formatCount } from '../domain/format/formatCount';
import { CLAIM_STATUS_LABELS } from '../domain/format/labels';
import { type ClaimStatus, claimStatusSchema } from '../domain/records/claim';
import { Badge } from './Badge';
import { CLAIM_STATUS_STYLES } from './ClaimStatusBadge';
import { WrapRow } from './WrapRow';

type ClaimStatusCountsProps = { countByStatus: Partial<Record<ClaimStatus, number>> };

/** One badge, such as "3 paid", for each status that has claims. */
export function ClaimStatusCounts({ countByStatus }: ClaimStatusCountsProps): ReactElement {
  return (
    <WrapRow>
      {claimStatusSchema.options.map((status) => {
        const count = countByStatus[status] ?? 0;
        if (count === 0) return null;
        const statusWord = CLAIM_STATUS_LABELS[status].toLowerCase();
        const label = formatCount(count, statusWord, status === 'draft' ? 'drafts' : statusWord);
        return <Badge key={status} {...CLAIM_STATUS_STYLES[status]} label={label} />;
      })}
    </WrapRow>
  );
}
