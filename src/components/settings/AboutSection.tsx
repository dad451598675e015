import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Logo } from '@/components/ui/Logo';
import { RichText } from '@/components/ui/RichText';
import { Caption } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useLocale';

export function AboutSection(): ReactElement {
  const { t } = useLocale();
  return (
    <View>
      <Caption>{t('settings.about')}</Caption>
      <Panel>
        <View style={commonStyles.row}>
          <Logo size={44} />
          <View style={commonStyles.fill}>
            <Text bold>{t('app.name')}</Text>
            <Text size="small" color="muted">
              {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </View>
        </View>
        <Text size="small" color="muted">
          {t('settings.privacy')}
        </Text>
        <Text size="small" color="muted">
          <RichText text="settings.sources" />
        </Text>
      </Panel>
    </View>
  );
}
