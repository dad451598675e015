import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { openCredit } from '@/components/ui/CreditLink';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/hooks/useLocale';
import { CREDIT_LINKS, type Credited } from '@/lib/sources/credits';

const SOURCES = Object.keys(CREDIT_LINKS) as Credited[];

export function AboutSections(): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Section caption={t('settings.about')}>
        <View style={commonStyles.listRow}>
          <Logo size={44} />
          <View style={commonStyles.fill}>
            <Text bold>{t('app.name')}</Text>
            <Text size="small" color="muted">
              {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </View>
        </View>
        <SmallPrint>{t('settings.privacy')}</SmallPrint>
      </Section>
      <Section caption={t('settings.sources')}>
        {SOURCES.map((source) => (
          <SourceRow key={source} source={source} />
        ))}
        <SmallPrint>{t('settings.changes')}</SmallPrint>
      </Section>
    </>
  );
}

function SourceRow({ source }: { source: Credited }): ReactElement {
  const { t } = useLocale();
  const [name, role] = [t(`credits.${source}.name`), t(`credits.${source}.role`)];
  return (
    <Touchable
      role="link"
      label={spoken(name, role)}
      onPress={() => openCredit(source)}
      style={commonStyles.listRow}
    >
      <View style={commonStyles.fill}>
        <Text>{name}</Text>
        <Text size="small" color="muted">
          {role}
        </Text>
      </View>
      <Icon name="open-outline" color="muted" />
    </Touchable>
  );
}

function SmallPrint({ children }: { children: string }): ReactElement {
  return (
    <View style={commonStyles.listRow}>
      <Text size="small" color="muted">
        {children}
      </Text>
    </View>
  );
}
