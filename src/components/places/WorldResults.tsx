import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CreditLink } from '@/components/ui/CreditLink';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useLocale } from '@/lib/hooks/useLocale';
import { useWorldSearch, type WorldSearch } from '@/lib/hooks/useWorldSearch';
import type { Place } from '@/lib/places/types';

import { PlaceOption } from './PlaceOption';

export function WorldResults({
  query,
  onPick,
}: {
  query: string;
  onPick: (place: Place) => void;
}): ReactElement {
  const { t, format } = useLocale();
  const search = useWorldSearch(query);
  const { places } = search;

  return (
    <GroupedList
      groups={[{ items: places }]}
      query={query}
      keyOf={(place) => String(places.indexOf(place))}
      renderRow={(place) => (
        <PlaceOption place={place} area={format.placeArea(place, places)} onPick={onPick} />
      )}
      ListEmptyComponent={<NoResults search={search} />}
      ListFooterComponent={
        places.length > 0 ? <CreditLink source="openMeteo" label={t('search.credit')} /> : null
      }
    />
  );
}

function NoResults({ search }: { search: WorldSearch }): ReactElement {
  const { t } = useLocale();
  switch (search.state) {
    case 'waiting':
      return (
        <EmptyState
          icon="earth-outline"
          title={t('search.worldTitle')}
          text={t('search.worldHint')}
        />
      );
    case 'searching':
      return <SkeletonCards label={t('search.searching')} heights={[60, 60, 60]} />;
    case 'answered':
      return (
        <EmptyState icon="search" title={t('common.nothingFound')} text={t('search.tryLatin')} />
      );
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('search.failed')}
          text={t('search.failedHint')}
        >
          <Button icon="refresh-outline" label={t('common.tryAgain')} onPress={search.retry} />
        </EmptyState>
      );
  }
}
