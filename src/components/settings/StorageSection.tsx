import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/hooks/useLocale';
import { clearCachedData } from '@/lib/storage/queryPersister';

export function StorageSection(): ReactElement {
  const { t } = useLocale();
  const { mutate, reset, isSuccess, isError } = useMutation({
    mutationFn: (_: void, { client }) => clearCachedData(client),
  });

  useFocusEffect(reset);

  return (
    <>
      <Section caption={t('settings.storage')}>
        <Touchable
          label={t('settings.clear')}
          onPress={() => mutate()}
          style={commonStyles.listRow}
        >
          <Icon name="trash-outline" size={20} color="down" />
          <Text color="down">{t('settings.clear')}</Text>
        </Touchable>
      </Section>
      {isSuccess && <Notice icon="checkmark-circle" color="up" text={t('settings.cleared')} />}
      {isError && <Notice text={t('settings.notCleared')} />}
    </>
  );
}
