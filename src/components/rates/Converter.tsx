import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { IsoDate } from '@/lib/calendar';
import { useLocale } from '@/lib/hooks/useLocale';
import { TRANSLATIONS } from '@/lib/i18n/translations';
import { convert, isTooLarge, type Side } from '@/lib/rates/convert';
import {
  editEntry,
  EMPTY_ENTRY,
  entryOf,
  entryText,
  entryValue,
  type Refusal,
} from '@/lib/rates/entry';
import type { Rate } from '@/lib/rates/types';

import { AmountField } from './AmountField';

const SIDES: Side[] = ['currency', 'som'];

/** Two linked fields. The one typed in last holds the amount, and the other follows it. */
export function Converter({ rate, date }: { rate: Rate; date: IsoDate }): ReactElement {
  const { t, format, language } = useLocale();
  const { notation } = TRANSLATIONS[language];
  const [typedSide, setTypedSide] = useState<Side>('currency');
  const [typed, setTyped] = useState(EMPTY_ENTRY);
  const [refusal, setRefusal] = useState<Refusal>();

  const amount = entryValue(typed);
  const result = amount && convert(amount, typedSide, rate);
  // Something is never worth 0.
  const isTiny = result === 0 && amount !== 0;
  const other = entryOf(isTiny ? null : result, notation);
  const examples = { currency: String(rate.nominal), som: format.money(rate.rate) };

  function change(side: Side, text: string): void {
    const entry = editEntry(side === typedSide ? typed : other, text, notation);
    if (typeof entry === 'string') return setRefusal(entry);
    if (isTooLarge(entryValue(entry) ?? 0, side, rate)) return setRefusal('tooLarge');
    // A refusal stays until something is deleted, so that `1e9` is not silently 19.
    if (side !== typedSide || text.length <= entryText(typed, notation).length)
      setRefusal(undefined);
    setTypedSide(side);
    setTyped(entry);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={commonStyles.stack}>
      {SIDES.map((side) => (
        <AmountField
          key={side}
          code={side === 'som' ? 'UZS' : rate.code}
          name={side === 'som' ? t('units.money') : rate.code}
          value={entryText(side === typedSide ? typed : other, notation)}
          placeholder={isTiny ? `< ${format.money(0.01)}` : examples[side]}
          autoFocus={side === 'currency'}
          onChangeText={(text) => change(side, text)}
        />
      ))}
      {refusal && <Notice text={t(`rates.refused.${refusal}`)} />}
      <Text size="small" color="muted" style={styles.note}>
        {t('rates.official', {
          units: `${rate.nominal} ${rate.code}`,
          price: `${format.money(rate.rate)} ${t('units.money')}`,
          date: format.date(date),
        })}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.xs, paddingBottom: space.edge },
});
