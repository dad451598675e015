import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';
import { isPresent } from '@/lib/numbers';
import { useFailedSaves } from '@/lib/stores/savedStore';

export function SaveWarning(): ReactElement | null {
  const { t } = useWords();
  const retries = Object.values(useFailedSaves()).filter(isPresent);
  if (retries.length === 0) return null;

  return (
    <View style={styles.margin}>
      <Note text={t('trouble.notSaved')}>
        <Button
          icon="refresh-outline"
          label={t('common.tryAgain')}
          onPress={() => retries.forEach((retry) => retry())}
        />
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { padding: space.edge },
});
