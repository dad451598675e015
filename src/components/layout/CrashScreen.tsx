import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWords } from '@/lib/hooks/useWords';

import { TroubleScreen } from './TroubleScreen';

/** Replaces a screen that failed to render. The other screens go on working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useWords();

  function goHome(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    void retry();
  }

  return (
    <TroubleScreen onRetry={() => void retry()}>
      <Button icon="partly-sunny-outline" label={t('trouble.goHome')} onPress={goHome} />
    </TroubleScreen>
  );
}
