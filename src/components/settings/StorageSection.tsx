import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import { frames } from '@/components/ui/frames';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWords } from '@/lib/hooks/useWords';
import { clearCachedData } from '@/lib/storage/queryRows';

export function StorageSection(): ReactElement {
  const { t } = useWords();
  const { mutate, reset, isSuccess, isError } = useMutation({
    mutationFn: (_: void, { client }) => clearCachedData(client),
  });

  useFocusEffect(reset);

  return (
    <>
      <Section caption={t('settings.storage')}>
        <Touchable label={t('settings.clear')} onPress={() => mutate()} style={frames.listRow}>
          <Icon name="trash-outline" size={20} color="down" />
          <Text color="down">{t('settings.clear')}</Text>
        </Touchable>
      </Section>
      {isSuccess && <Note icon="checkmark-circle" color="up" text={t('settings.cleared')} />}
      {isError && <Note text={t('settings.notCleared')} />}
    </>
  );
}
