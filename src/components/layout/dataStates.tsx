import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Note } from '@/components/ui/Note';
import type { Feed } from '@/lib/hooks/useFeed';
import { useWords } from '@/lib/hooks/useWords';
import type { Zone } from '@/lib/zone';

export function NothingSaved({ feed }: { feed: Feed<unknown> }): ReactElement {
  const { t } = useWords();
  return (
    <Message
      icon="cloud-offline-outline"
      title={t('status.nothingSaved')}
      text={t('status.loadsByItself')}
    >
      <Button
        icon="refresh-outline"
        label={t('common.tryAgain')}
        isBusy={feed.isFetching}
        onPress={() => void feed.refresh()}
      />
    </Message>
  );
}

export function OutOfDate({ lastHour, zone }: { lastHour: number; zone: Zone }): ReactElement {
  const { t, format } = useWords();
  const time = format.dayAndTime(lastHour, zone);
  return (
    <Note
      icon="time-outline"
      title={t('status.outOfDate')}
      text={t('status.lastSavedHour', { time })}
    />
  );
}
