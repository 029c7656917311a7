import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A row of badges or chips that wraps. */
export function WrapRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
