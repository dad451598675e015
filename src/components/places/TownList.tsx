import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useLocale } from '@/lib/hooks/useLocale';
import { findTowns } from '@/lib/i18n/findTowns';
import { MOUNTAIN_PLACES } from '@/lib/places/mountains';
import { largestCities, placeOfTown, REGION_CODES, townsOf } from '@/lib/places/towns';
import type { BundledTown, Place } from '@/lib/places/types';

import { PlaceOption } from './PlaceOption';
import { TownChips } from './TownChips';

interface Props {
  query: string;
  onPick: (place: Place) => void;
  onSearchWorld: () => void;
}

export function TownList({ query, onPick, onSearchWorld }: Props): ReactElement {
  const { t, format, language } = useLocale();
  const matches = findTowns(query);
  const groups = matches
    ? [{ items: matches }]
    : REGION_CODES.map((region) => ({
        caption: t(`regions.${region}`),
        items: townsOf(region, language),
      }));

  function renderRow(town: BundledTown): ReactElement {
    const place = placeOfTown(town);
    return (
      <PlaceOption place={place} area={matches ? format.placeArea(place) : ''} onPick={onPick} />
    );
  }

  return (
    <GroupedList
      groups={groups}
      query={query}
      keyOf={(town) => town.id}
      renderRow={renderRow}
      ListHeaderComponent={
        matches ? null : (
          <>
            <TownChips caption={t('search.largest')} towns={largestCities()} onPick={onPick} />
            <TownChips caption={t('search.mountains')} towns={MOUNTAIN_PLACES} onPick={onPick} />
          </>
        )
      }
      ListEmptyComponent={
        <EmptyState title={t('common.nothingFound')} text={t('search.noTown')}>
          <Button
            primary
            icon="earth-outline"
            label={t('search.searchWorld')}
            onPress={onSearchWorld}
          />
        </EmptyState>
      }
    />
  );
}
