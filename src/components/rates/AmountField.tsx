import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { colors, size, space } from '@/constants/theme';
import { fonts, typeScale } from '@/constants/typography';
import { useLocale } from '@/lib/hooks/useLocale';
import { TRANSLATIONS } from '@/lib/i18n/translations';
import { caretBefore } from '@/lib/rates/entry';

import { caretOf } from './caretOf';
import { Flag } from './Flag';

// Of the font's size, for digits with their marks.
const CHARACTER_WIDTH = 0.62;

// A longer amount needs the flag's room.
const LONG_AMOUNT = 9;

interface Props extends Pick<TextInputProps, 'autoFocus'> {
  code: string;
  name: string;
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function AmountField({ code, name, ...field }: Props): ReactElement {
  const { t, language } = useLocale();
  const { isNarrow, isCramped, iconScale } = useLayout();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const [width, setWidth] = useState(Infinity);
  // Regrouping would throw the caret to the end, and the next digit with it.
  const [afterCaret, setAfterCaret] = useState('');
  const caret = caretBefore(afterCaret, field.value, TRANSLATIONS[language].notation);
  const { length } = field.value || field.placeholder;
  const hasFlag = !isCramped && !(isNarrow && length > LONG_AMOUNT);
  // An amount shrinks rather than lose a digit.
  const fontSize = Math.min(typeScale.title.size * iconScale, width / (length * CHARACTER_WIDTH));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={[commonStyles.card, commonStyles.row, styles.field, isFocused && styles.focused]}
    >
      {hasFlag && <Flag code={code} />}
      <Text bold maxScale={1.4} style={styles.name}>
        {name}
      </Text>
      <TextInput
        ref={input}
        aria-label={t('rates.amountIn', { currency: name })}
        inputMode="decimal"
        autoComplete="off"
        keyboardAppearance="dark"
        allowFontScaling={false}
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        selection={afterCaret ? { start: caret, end: caret } : undefined}
        onChange={(event) => setAfterCaret(event.nativeEvent.text.slice(caretOf(event)))}
        onSelectionChange={() => setAfterCaret('')}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[commonStyles.input, styles.input, { fontSize }]}
        {...field}
      />
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('common.clearText')}
        disabled={field.value === ''}
        onPress={() => {
          field.onChangeText('');
          input.current?.focus();
        }}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs, paddingLeft: space.gap, paddingVertical: space.xs },
  focused: { borderColor: colors.accent },
  name: { flexShrink: 0, paddingLeft: space.xs },
  input: { minHeight: size.row, padding: 0, fontFamily: fonts.bold, textAlign: 'right' },
});
