import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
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
      <ScrollScreen paddingTop={space.sm} paddingBottom={space.lg}>
        <View style={commonStyles.stack}>
          <Text role="heading" size="title" bold>
            {t('tabs.settings')}
          </Text>
          <LanguageSection caption={t('settings.language')} />
          <UnitSection />
          <StorageSection />
          <AboutSection />
        </View>
      </ScrollScreen>
    </Page>
  );
}
