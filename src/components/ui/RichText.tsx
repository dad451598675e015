import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { fonts } from '@/constants/typography';
import { useLocale } from '@/lib/hooks/useLocale';
import { i18n } from '@/lib/i18n';
import { CREDIT_LINKS, type Credited } from '@/lib/sources/credits';

import { openCredit } from './CreditLink';

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  link: { textDecorationLine: 'underline' },
});

const TAGS: Record<string, ReactElement> = { b: <Text style={styles.bold} /> };
for (const source of Object.keys(CREDIT_LINKS) as Credited[]) {
  TAGS[source] = <Text role="link" onPress={() => openCredit(source)} style={styles.link} />;
}

interface Props {
  text: ParseKeys;
  /** Never what a user typed, which would be read for tags. */
  values?: Record<string, string>;
}

/** Inside a `Text`: a translation with `<b>` parts, or links such as `<openMeteo>`. */
export function RichText({ text, values }: Props): ReactElement {
  const { t } = useLocale();
  return <Trans i18n={i18n} defaults={t(text, values)} components={TAGS} />;
}
