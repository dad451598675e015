import { startTransition, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { fonts, typeScale } from '@/constants/typography';
import { useLocale } from '@/lib/hooks/useLocale';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useLayout } from './useLayout';

interface Props {
  label: string;
  /** Called as a transition, so that a letter never waits for its results. */
  onChange: (text: string) => void;
}

// The placeholder cannot wrap, so it must fit a small phone's line.
const MAX_SCALE = 1.5;

export function SearchField({ label, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const { textScale } = useLayout();
  const [isFocused, setFocused] = useState(false);
  const [value, setValue] = useState('');

  function change(text: string): void {
    setValue(text);
    startTransition(() => onChange(text));
  }

  return (
    <View style={[commonStyles.row, styles.field, isFocused && styles.focused]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        allowFontScaling={false}
        style={[
          commonStyles.input,
          styles.input,
          { fontSize: typeScale.body.size * Math.min(textScale, MAX_SCALE) },
        ]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearText')}
          onPress={() => change('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: space.edge,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  input: { fontFamily: fonts.regular },
});
