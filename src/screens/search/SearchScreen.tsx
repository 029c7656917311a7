import { useAtomValue } from 'jotai/react';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { TextBox } from '../../components/form/TextBox';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../components/hooks/useIsNarrowLayout';
import { ListScreen } from '../../components/ListScreen';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format/formatCount';
import { MAX_LABEL_LENGTH } from '../../domain/inputLimits';
import { getSearchTerms, searchClaims } from '../../domain/search/searchClaims';
import { searchEntriesAtom } from '../../state/search/searchEntriesAtom';
import { SPACING } from '../../theme/metrics';
import { SearchResultRow } from './SearchResultRow';

export function SearchScreen(): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const entries = useAtomValue(searchEntriesAtom);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => getSearchTerms(deferredQuery), [deferredQuery]);
  const claims = useMemo(() => searchClaims(entries, terms), [entries, terms]);
  const countText = terms.length === 0 ? undefined : `${formatCount(claims.length, 'claim')} found`;
  useAnnouncement(countText);

  return (
    <ListScreen
      stickyHeader={
        <TextBox
          label="Search"
          placeholder={isNarrow ? undefined : 'Claim number, condition, clinic or line'}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      }
      beforeItems={
        claims.length > 0 && (
          <Text variant="secondary" color="secondaryText" style={styles.count}>
            {countText ?? 'All claims, latest first'}
          </Text>
        )
      }
      items={claims}
      getItemKey={(claim) => claim.id}
      renderItem={(claim) => <SearchResultRow claimId={claim.id} terms={terms} />}
      afterItems={claims.length === 0 && <NoResults hasClaims={entries.length > 0} />}
    />
  );
}

function NoResults({ hasClaims }: { hasClaims: boolean }): ReactElement {
  return hasClaims ? (
    <EmptyState
      icon={Search}
      title="No claim matches"
      message="Try fewer words, or only the start of a word."
    />
  ) : (
    <EmptyState
      icon={Search}
      title="No claims yet"
      message="Once you add a claim, you can find it here."
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.xs },
});
