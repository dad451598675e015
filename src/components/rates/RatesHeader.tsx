import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusPill } from '@/components/layout/StatusPill';
import { frames } from '@/components/ui/frames';
import { Text } from '@/components/ui/Text';
import type { Feed } from '@/lib/hooks/useFeed';
import { useWords } from '@/lib/hooks/useWords';
import type { RateSet } from '@/lib/rates/types';
import { TASHKENT } from '@/lib/zone';

export function RatesHeader({ feed }: { feed: Feed<RateSet> }): ReactElement {
  const { t, format } = useWords();
  return (
    <View>
      <View style={frames.spread}>
        <Text role="heading" size="title" bold>
          {t('tabs.rates')}
        </Text>
        <StatusPill feed={feed} zone={TASHKENT} onRefresh={feed.refresh} />
      </View>
      <View style={frames.spread}>
        <Text size="small" color="muted">
          {t('credits.bank.name')}
        </Text>
        {feed.data && (
          <Text size="small" bold>
            {format.date(feed.data.rateDate)}
          </Text>
        )}
      </View>
    </View>
  );
}
