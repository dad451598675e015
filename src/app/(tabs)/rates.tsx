import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { NothingSaved } from '@/components/layout/dataStates';
import { Page } from '@/components/layout/Page';
import { RateList } from '@/components/rates/RateList';
import { RatesHeader } from '@/components/rates/RatesHeader';
import { frames } from '@/components/ui/frames';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useRoom } from '@/components/ui/useRoom';
import { useRates } from '@/lib/hooks/useRates';
import { useWords } from '@/lib/hooks/useWords';

export default function RatesTab(): ReactElement {
  const { t } = useWords();
  const { isCramped } = useRoom();
  const feed = useRates();
  const [query, setQuery] = useState('');

  return (
    <Page>
      <View style={frames.stack}>
        {/* Enlarged, the header would leave the results no room above the keyboard. */}
        {!(isCramped && query) && <RatesHeader feed={feed} />}
        <SearchField label={t('rates.search')} onChange={setQuery} />
      </View>
      {feed.data ? (
        <RateList rows={feed.data.rows} query={query} onRefresh={feed.refresh} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {feed.isOffline ? <NothingSaved feed={feed} /> : <SkeletonCards heights={[196, 392]} />}
        </ScrollView>
      )}
    </Page>
  );
}
