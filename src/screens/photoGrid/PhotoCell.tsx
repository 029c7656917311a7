import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export const COLUMN_COUNT = 3;

type PhotoCellProps = {
  uri: string;
  photoIndex: number;
  /** The photo's position in the selection, or −1 when it is not selected. */
  selectionIndex: number;
  onPress: (uri: string) => void;
};

export const PhotoCell = memo(function PhotoCell({
  uri,
  photoIndex,
  selectionIndex,
  onPress,
}: PhotoCellProps): ReactElement {
  const { colors } = useTheme();
  const isSelected = selectionIndex >= 0;
  return (
    <Touchable
      role="checkbox"
      aria-label={`Photo ${photoIndex + 1}`}
      aria-checked={isSelected}
      onPress={() => onPress(uri)}
      style={styles.cell}
    >
      <Image
        aria-hidden
        source={{ uri }}
        style={[styles.image, { backgroundColor: colors.muted }]}
      />
      {isSelected && (
        <View
          style={[styles.selection, { borderColor: colors.accent, backgroundColor: colors.scrim }]}
        >
          <View style={[styles.number, { backgroundColor: colors.accent }]}>
            <Text variant="captionStrong" color="onAccent">
              {selectionIndex + 1}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
});

const CELL_PADDING = 2;

const styles = StyleSheet.create({
  cell: { width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1, padding: CELL_PADDING },
  image: { flex: 1, borderRadius: RADIUS.tile },
  selection: {
    position: 'absolute',
    inset: CELL_PADDING,
    alignItems: 'flex-end',
    padding: 4,
    borderWidth: 3,
    borderRadius: RADIUS.tile,
  },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
});
