import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { NothingSaved } from '@/components/layout/dataStates';
import { Page } from '@/components/layout/Page';
import { RateList } from '@/components/rates/RateList';
import { RatesHeader } from '@/components/rates/RatesHeader';
import { commonStyles } from '@/components/ui/commonStyles';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useLayout } from '@/components/ui/useLayout';
import { useLocale } from '@/lib/hooks/useLocale';
import { useRates } from '@/lib/hooks/useRates';

export default function RatesTab(): ReactElement {
  const { t } = useLocale();
  const { isCramped } = useLayout();
  const rates = useRates();
  const [query, setQuery] = useState('');

  return (
    <Page>
      <View style={commonStyles.stack}>
        {/* Enlarged, the header would leave the results no room above the keyboard. */}
        {!(isCramped && query) && <RatesHeader query={rates} />}
        <SearchField label={t('rates.search')} onChange={setQuery} />
      </View>
      {rates.data ? (
        <RateList rows={rates.data.rows} query={query} onRefresh={rates.refresh} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {rates.isOffline ? (
            <NothingSaved query={rates} />
          ) : (
            <SkeletonCards heights={[196, 392]} />
          )}
        </ScrollView>
      )}
    </Page>
  );
}
