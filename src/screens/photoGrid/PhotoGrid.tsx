import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format/formatCount';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import type { GridPhotoLibrary } from '../../services/photoLibrary';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { COLUMN_COUNT, PhotoCell } from './PhotoCell';
import { usePhotoPages } from './usePhotoPages';

type PhotoGridProps = RouteParameters['photoGrid'] & { library: GridPhotoLibrary };

function toggleSelection(selectedUris: string[], uri: string, maxImageCount: number): string[] {
  if (selectedUris.includes(uri)) return selectedUris.filter((selectedUri) => selectedUri !== uri);
  if (maxImageCount === 1) return [uri];
  return selectedUris.length < maxImageCount ? [...selectedUris, uri] : selectedUris;
}

export function PhotoGrid({ library, maxImageCount, onPick }: PhotoGridProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { uris, status, isAccessLimited, loadMorePhotos, editLimitedSelection } =
    usePhotoPages(library);
  const [toggledUris, setToggledUris] = useState<string[]>([]);
  // A change to the limited selection can take away a photo that was selected.
  const selectedUris = toggledUris.filter((uri) => uris.includes(uri));
  const togglePhoto = useCallback(
    (uri: string) => setToggledUris((previous) => toggleSelection(previous, uri, maxImageCount)),
    [maxImageCount],
  );

  function pickSelectedPhotos(): void {
    navigation.closeRoute();
    onPick(selectedUris);
  }

  function renderStatus(): ReactElement | null {
    if (status === 'loading')
      return (
        <ActivityIndicator
          aria-label="Loading photos"
          color={colors.accent}
          style={styles.spinner}
        />
      );
    if (status === 'failed') {
      return (
        <EmptyState
          icon={TriangleAlert}
          title="Your photos didn’t load"
          message="Try again, or go back and use the camera."
        >
          <Button variant="secondary" label="Try again" onPress={loadMorePhotos} />
        </EmptyState>
      );
    }
    if (uris.length > 0) return null;
    return (
      <EmptyState
        icon={Images}
        title="No photos to show"
        message="Go back and use the camera to photograph the document."
      />
    );
  }

  const footer = uris.length > 0 && (
    <>
      {maxImageCount > 1 && selectedUris.length === maxImageCount && (
        <Text variant="secondary" color="secondaryText" align="center">
          You can add {maxImageCount} photos at a time.
        </Text>
      )}
      <Button
        label={
          selectedUris.length === 0
            ? 'Add photos'
            : `Add ${formatCount(selectedUris.length, 'photo')}`
        }
        isDisabled={selectedUris.length === 0}
        onPress={pickSelectedPhotos}
      />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <FlatList
        data={uris}
        numColumns={COLUMN_COUNT}
        keyExtractor={(uri) => uri}
        renderItem={({ item, index }) => (
          <PhotoCell
            uri={item}
            photoIndex={index}
            selectionIndex={selectedUris.indexOf(item)}
            onPress={togglePhoto}
          />
        )}
        onEndReached={status === 'loaded' ? loadMorePhotos : undefined}
        windowSize={5}
        ListHeaderComponent={
          isAccessLimited ? (
            <Notice message="The app sees only the photos that you allowed.">
              <Button
                variant="plain"
                isCompact
                label="Allow more photos"
                onPress={editLimitedSelection}
              />
            </Notice>
          ) : null
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={renderStatus()}
        ListFooterComponentStyle={styles.growing}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg - 2, paddingVertical: SPACING.xs },
  header: { paddingHorizontal: 2, paddingBottom: SPACING.sm },
  growing: { flexGrow: 1 },
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
