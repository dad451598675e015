import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { frames } from '@/components/ui/frames';
import { Message } from '@/components/ui/Message';
import { colors, size } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';

export function TroubleScreen({
  onRetry,
  children,
}: {
  onRetry: () => void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useWords();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={[frames.column, styles.content]}>
      <Message
        icon="alert-circle-outline"
        title={t('trouble.crashTitle')}
        text={t('trouble.crashText')}
      >
        <Button primary icon="refresh-outline" label={t('common.tryAgain')} onPress={onRetry} />
        {children}
      </Message>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: size.touch },
});
