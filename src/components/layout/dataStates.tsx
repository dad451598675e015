import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/hooks/useLocale';
import type { SavedQuery } from '@/lib/hooks/useSavedQuery';
import type { Zone } from '@/lib/zone';

export function NothingSaved({ query }: { query: SavedQuery<unknown> }): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('status.nothingSaved')}
      text={t('status.loadsByItself')}
    >
      <Button
        icon="refresh-outline"
        label={t('common.tryAgain')}
        isBusy={query.isFetching}
        onPress={() => void query.refresh()}
      />
    </EmptyState>
  );
}

export function OutOfDate({ lastHour, zone }: { lastHour: number; zone: Zone }): ReactElement {
  const { t, format } = useLocale();
  const time = format.dayAndTime(lastHour, zone);
  return (
    <Notice
      icon="time-outline"
      title={t('status.outOfDate')}
      text={t('status.lastSavedHour', { time })}
    />
  );
}
