import type { ReactElement } from 'react';

import { usePullToRefresh } from '@/components/layout/usePullToRefresh';
import { CreditLink } from '@/components/ui/CreditLink';
import { GroupedList } from '@/components/ui/GroupedList';
import { Message } from '@/components/ui/Message';
import { useWords } from '@/lib/hooks/useWords';
import { arrangeRates, filterRates } from '@/lib/rates/list';
import type { Rate } from '@/lib/rates/types';

import { RateRow } from './RateRow';

interface Props {
  rows: Rate[];
  query: string;
  onRefresh: () => Promise<unknown>;
}

export function RateList({ rows, query, onRefresh }: Props): ReactElement {
  const { t } = useWords();
  const refreshControl = usePullToRefresh(onRefresh);
  const { pinned, others } = arrangeRates(rows);
  const matches = filterRates([...pinned, ...others], query);

  return (
    <GroupedList
      groups={
        matches
          ? [{ items: matches }]
          : [{ items: pinned }, { caption: t('rates.all'), items: others }]
      }
      query={query}
      keyOf={(rate) => rate.code}
      renderRow={(rate) => <RateRow rate={rate} />}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <Message icon="search" title={t('common.nothingFound')} text={t('rates.noMatch')} />
      }
      ListFooterComponent={<CreditLink source="bank" />}
    />
  );
}
