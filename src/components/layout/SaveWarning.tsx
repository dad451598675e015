import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { isPresent } from '@/lib/numbers';
import { useFailedSaves } from '@/lib/stores/savedStore';

export function SaveWarning(): ReactElement | null {
  const { t } = useLocale();
  const retries = Object.values(useFailedSaves()).filter(isPresent);
  if (retries.length === 0) return null;

  return (
    <View style={styles.margin}>
      <Notice text={t('errors.notSaved')}>
        <Button
          icon="refresh-outline"
          label={t('common.tryAgain')}
          onPress={() => retries.forEach((retry) => retry())}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { padding: space.edge },
});
