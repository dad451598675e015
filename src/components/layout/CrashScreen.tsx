import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/hooks/useLocale';

import { ErrorScreen } from './ErrorScreen';

/** Replaces a screen that failed to render. The other screens go on working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocale();

  function goHome(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    void retry();
  }

  return (
    <ErrorScreen onRetry={() => void retry()}>
      <Button icon="partly-sunny-outline" label={t('errors.goHome')} onPress={goHome} />
    </ErrorScreen>
  );
}
