import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useRevealField } from './useRevealField';

type MoreFieldsProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** The fields inside. An error in one of them opens the section. */
  fieldNames: FieldPath<Values>[];
  summary: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
};

/** The "More" row that hides a form's less common fields. */
export function MoreFields<Values extends FieldValues, Output>({
  form,
  fieldNames,
  summary,
  isInitiallyOpen = false,
  children,
}: MoreFieldsProps<Values, Output>): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { fieldRef, revealField } = useRevealField();
  const isRevealPendingRef = useRef(false);
  const formState = useFormState({ control: form.control });
  const hasError = fieldNames.some((name) => form.getFieldState(name, formState).invalid);
  if (hasError && !isOpen) setIsOpen(true);

  function toggleSection(): void {
    isRevealPendingRef.current = !isOpen;
    setIsOpen(!isOpen);
  }

  function revealOpenedSection(): void {
    if (isRevealPendingRef.current) revealField();
    isRevealPendingRef.current = false;
  }

  return (
    <View ref={fieldRef} onLayout={revealOpenedSection} style={styles.section}>
      <Touchable
        aria-label="More"
        accessibilityHint={summary}
        aria-expanded={isOpen}
        onPress={toggleSection}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="accent">
            More
          </Text>
          <Text variant="secondary" color="secondaryText">
            {summary}
          </Text>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="accent" />
      </Touchable>
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  texts: { flex: 1 },
});
