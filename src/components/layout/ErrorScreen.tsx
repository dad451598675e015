import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { commonStyles } from '@/components/ui/commonStyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors, size } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';

export function ErrorScreen({
  onRetry,
  children,
}: {
  onRetry: () => void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useLocale();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={[commonStyles.column, styles.content]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.crashTitle')}
        text={t('errors.crashText')}
      >
        <Button primary icon="refresh-outline" label={t('common.tryAgain')} onPress={onRetry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: size.touch },
});
