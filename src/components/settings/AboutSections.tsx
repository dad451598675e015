import Constants from 'expo-constants';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { openCredit } from '@/components/ui/CreditLink';
import { frames } from '@/components/ui/frames';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { spoken } from '@/components/ui/Phrase';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWords } from '@/lib/hooks/useWords';
import { CREDIT_LINKS, type Credited } from '@/lib/sources/credits';

const SOURCES = Object.keys(CREDIT_LINKS) as Credited[];

export const AboutSections = memo(function AboutSections(): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Section caption={t('settings.about')}>
        <View style={frames.listRow}>
          <Logo size={44} />
          <View style={frames.fill}>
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
});

function SourceRow({ source }: { source: Credited }): ReactElement {
  const { t } = useWords();
  const [name, role] = [t(`credits.${source}.name`), t(`credits.${source}.role`)];
  return (
    <Touchable
      role="link"
      label={spoken(name, role)}
      onPress={() => openCredit(source)}
      style={frames.listRow}
    >
      <View style={frames.fill}>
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
    <View style={frames.listRow}>
      <Text size="small" color="muted">
        {children}
      </Text>
    </View>
  );
}
