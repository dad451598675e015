import type { ReactElement } from 'react';

import { usePullToRefresh } from '@/components/layout/usePullToRefresh';
import { CreditLink } from '@/components/ui/CreditLink';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useLocale } from '@/lib/hooks/useLocale';
import { inListOrder, isPinned, findRates } from '@/lib/rates/list';
import type { Rate } from '@/lib/rates/types';

import { RateRow } from './RateRow';

interface Props {
  rows: Rate[];
  query: string;
  onRefresh: () => Promise<unknown>;
}

export function RateList({ rows, query, onRefresh }: Props): ReactElement {
  const { t } = useLocale();
  const refreshControl = usePullToRefresh(onRefresh);
  const rates = inListOrder(rows);
  const matches = findRates(rates, query);
  const groups = matches
    ? [{ items: matches }]
    : [
        { items: rates.filter(isPinned) },
        { caption: t('rates.others'), items: rates.filter((rate) => !isPinned(rate)) },
      ];

  return (
    <GroupedList
      groups={groups}
      query={query}
      keyOf={(rate) => rate.code}
      renderRow={(rate) => <RateRow rate={rate} />}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('common.nothingFound')} text={t('rates.noMatch')} />
      }
      ListFooterComponent={<CreditLink source="bank" label={t('rates.bank')} />}
    />
  );
}
