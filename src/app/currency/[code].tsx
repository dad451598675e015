import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NothingSaved } from '@/components/layout/dataStates';
import { Sheet } from '@/components/layout/Sheet';
import { Converter } from '@/components/rates/Converter';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useLocale } from '@/lib/hooks/useLocale';
import { useRates } from '@/lib/hooks/useRates';
import { NAME_FIELD } from '@/lib/language';

import UnknownLink from '../+not-found';

export default function CurrencySheet(): ReactElement {
  const { t, language } = useLocale();
  const { code } = useLocalSearchParams();
  const rates = useRates();
  // Only a link can come here before the list has loaded.
  if (!rates.data) {
    return (
      <Sheet title={t('tabs.rates')}>
        {rates.isOffline ? <NothingSaved query={rates} /> : <SkeletonCards heights={[64, 64]} />}
      </Sheet>
    );
  }

  const rate = rates.data.rows.find((row) => row.code === code);
  if (!rate) return <UnknownLink />;
  return (
    <Sheet title={rate[NAME_FIELD[language]]}>
      <Converter rate={rate} date={rates.data.rateDate} />
    </Sheet>
  );
}
