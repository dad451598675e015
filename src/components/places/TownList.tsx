import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useLocale } from '@/lib/hooks/useLocale';
import { townFilter, placeOfTown, REGION_CODES, TOWNS, townsOf } from '@/lib/places/towns';
import type { BundledTown, Place } from '@/lib/places/types';

import { PlaceOption } from './PlaceOption';

type OnPick = (place: Place) => void;

/** A town that still matches after another letter is not drawn again. */
function TownOption({
  town,
  ...rest
}: {
  town: BundledTown;
  withArea: boolean;
  onPick: OnPick;
}): ReactElement {
  return <PlaceOption place={placeOfTown(town)} {...rest} />;
}

export function TownList({ query, onPick }: { query: string; onPick: OnPick }): ReactElement {
  const { t, language } = useLocale();
  const matches = townFilter.matches(TOWNS, query);
  const groups = matches
    ? [{ items: matches }]
    : REGION_CODES.map((region) => ({
        caption: t(`regions.${region}`),
        items: townsOf(region, language),
      }));

  return (
    <GroupedList
      groups={groups}
      query={query}
      keyOf={(town) => town.id}
      renderRow={(town) => <TownOption town={town} withArea={matches !== null} onPick={onPick} />}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('common.nothingFound')} text={t('search.noTown')} />
      }
    />
  );
}
