import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { getTextStyle } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useFontScale } from '../hooks/useFontScale';
import { Text } from '../Text';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import { useRevealField } from './useRevealField';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Fixed text before the input, such as a currency symbol. */
  prefix?: string;
  /** A large centred input, for the one amount that a form is about. */
  isProminent?: boolean;
  /** The initial height of a `multiline` input. */
  minRowCount?: number;
  onBlur?: () => void;
  ref?: Ref<{ focus: () => void }>;
};

const MAX_ROW_COUNT = 8;

/** A text input cannot size itself to its content, so a prominent one is centred by this estimate. */
function estimateAmountWidth(text: string, fontSize: number): number {
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  return ((text.length - separatorCount) * 0.66 + separatorCount * 0.3) * fontSize;
}

/** A labelled text input that is not bound to a form. */
export function TextBox({
  label,
  hint,
  error,
  prefix,
  isProminent,
  minRowCount = 2,
  onBlur,
  ref,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const { fieldRef, revealField } = useRevealField();
  const shownText = inputProps.value || inputProps.placeholder || '';
  // A placeholder in words, such as "No limit", reads wrongly after a currency symbol.
  const isPrefixShown =
    prefix !== undefined && (isProminent || !inputProps.placeholder || inputProps.value !== '');
  const prominentVariant = shownText.length > 8 ? 'title' : 'figure';
  const { lineHeight, ...fontStyle } = getTextStyle(
    isProminent ? prominentVariant : 'body',
    useFontScale(),
  );

  useImperativeHandle(ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      revealField();
    },
  }));

  const multilineStyle = {
    minHeight: lineHeight * minRowCount,
    maxHeight: lineHeight * MAX_ROW_COUNT,
    lineHeight,
  };
  const prominentStyle = {
    width: estimateAmountWidth(shownText, fontStyle.fontSize),
  };
  const content = (
    // The label and padding extend the input's target. Screen readers use the input itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.content, isProminent && styles.prominentContent]}
    >
      <Text
        aria-hidden
        variant={isProminent ? 'secondary' : 'caption'}
        align={isProminent ? 'center' : undefined}
        color="secondaryText"
      >
        {label}
      </Text>
      <View style={styles.inputRow}>
        {isPrefixShown ? (
          <Text aria-hidden variant={isProminent ? 'heading' : 'body'} color="secondaryText">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={inputRef}
          testID={`input.${label}`}
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          placeholderTextColor={colors.placeholder}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => {
            setIsFocused(true);
            revealField();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            fontStyle,
            { color: colors.text, minHeight: lineHeight },
            isProminent ? prominentStyle : styles.growing,
            inputProps.multiline && multilineStyle,
          ]}
          {...inputProps}
        />
      </View>
    </Pressable>
  );

  return (
    <View ref={fieldRef} collapsable={false}>
      {isProminent ? (
        content
      ) : (
        <FieldBox isActive={isFocused} hasError={error !== undefined}>
          {content}
        </FieldBox>
      )}
      <FieldMessage error={error} hint={hint} isCentered={isProminent} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 9, gap: 1 },
  prominentContent: { alignItems: 'center', paddingVertical: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  input: { padding: 0, minWidth: 0, flexShrink: 1 },
  growing: { flex: 1 },
});
