import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

type FieldGroupProps = {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
  ref?: Ref<View>;
};

/** A label above a set of choices, with the hint or error below. */
export function FieldGroup({ label, hint, error, children, ref }: FieldGroupProps): ReactElement {
  return (
    <View ref={ref} collapsable={false}>
      <Text variant="secondary" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: 6 },
});
