import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { CREDIT_LINKS, type Credited } from '@/lib/sources/credits';

import { Text } from './Text';
import { Touchable } from './Touchable';

export function openCredit(source: Credited): void {
  void Linking.openURL(CREDIT_LINKS[source]);
}

export function CreditLink({ source, label }: { source: Credited; label: string }): ReactElement {
  return (
    <Touchable role="link" label={label} onPress={() => openCredit(source)} style={styles.link}>
      <Text size="caption" color="muted" centered style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
