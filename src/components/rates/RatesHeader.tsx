import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusPill } from '@/components/layout/StatusPill';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useLocale';
import type { SavedQuery } from '@/lib/hooks/useSavedQuery';
import type { RateSet } from '@/lib/rates/types';
import { TASHKENT } from '@/lib/zone';

export function RatesHeader({ query }: { query: SavedQuery<RateSet> }): ReactElement {
  const { t, format } = useLocale();
  return (
    <View>
      <View style={commonStyles.spread}>
        <Text role="heading" size="title" bold>
          {t('tabs.rates')}
        </Text>
        <StatusPill query={query} zone={TASHKENT} onRefresh={query.refresh} />
      </View>
      <View style={commonStyles.spread}>
        <Text size="small" color="muted">
          {t('rates.bank')}
        </Text>
        {query.data && (
          <Text size="small" bold>
            {format.date(query.data.rateDate)}
          </Text>
        )}
      </View>
    </View>
  );
}
