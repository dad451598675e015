import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { ScrollIntoView } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { clearCachedData } from '@/lib/queries/queryPersister';

export function StorageSection(): ReactElement {
  const { t } = useLocale();
  const [step, setStep] = useState<'idle' | 'asking' | 'cleared' | 'failed'>('idle');
  const { mutate: clear } = useMutation({
    mutationFn: (_: void, { client }) => clearCachedData(client),
    onSuccess: () => setStep('cleared'),
    onError: () => setStep('failed'),
  });

  useFocusEffect(useCallback(() => setStep('idle'), []));

  return (
    <ScrollIntoView isEnabled={step !== 'idle'} style={{ gap: space.gap }}>
      <Section caption={t('settings.storage')}>
        <Touchable
          label={t('settings.clear')}
          onPress={() => setStep('asking')}
          style={commonStyles.listRow}
        >
          <Icon name="trash-outline" size={20} color="down" />
          <Text color="down">{t('settings.clear')}</Text>
        </Touchable>
      </Section>
      {step === 'asking' && (
        <Notice text={t('settings.clearQuestion')}>
          <Button icon="trash-outline" label={t('settings.clearConfirm')} onPress={() => clear()} />
          <Button primary icon="close" label={t('common.cancel')} onPress={() => setStep('idle')} />
        </Notice>
      )}
      {step === 'cleared' && (
        <Notice icon="checkmark-circle" color="up" text={t('settings.cleared')} />
      )}
      {step === 'failed' && <Notice text={t('settings.notCleared')} />}
    </ScrollIntoView>
  );
}
