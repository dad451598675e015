import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Page } from '@/components/layout/Page';
import { AboutSection } from '@/components/settings/AboutSection';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { UnitSection } from '@/components/settings/UnitSection';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';

export default function SettingsTab(): ReactElement {
  const { t } = useLocale();
  return (
    <Page>
      <ScrollView contentContainerStyle={[commonStyles.stack, styles.content]}>
        <Text role="heading" size="title" bold>
          {t('tabs.settings')}
        </Text>
        <LanguageSection caption={t('settings.language')} />
        <UnitSection />
        <StorageSection />
        <AboutSection />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.lg },
});
