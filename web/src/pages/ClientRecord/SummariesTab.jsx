import { Accordion, Stack } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { FileText } from 'lucide-react';

import { fetchSummaryPage } from '../../../../src/api/clientAdmin';
import { apiClient } from '../../apiClient';
import { EmptyState } from '../../components/EmptyState';
import { NextPageButton } from '../../components/NextPageButton';
import { QueryState } from '../../components/QueryState';
import { SummaryItem } from './SummaryItem';
import classes from './SummaryItem.module.css';

export function SummariesTab({ client }) {
  const query = useInfiniteQuery({
    queryKey: ['summaries', client.id],
    queryFn: ({ pageParam }) => fetchSummaryPage(apiClient, client.id, pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: ({ pages }) => pages.flatMap(page => page.summaries),
  });

  return (
    <QueryState query={query}>
      {summaries =>
        summaries.length === 0 ? (
          <EmptyState
            icon={FileText}
            title="No summaries yet"
            message="A summary appears here once the counsellor approves it on their phone."
          />
        ) : (
          <Stack>
            <Accordion
              multiple
              order={2}
              variant="separated"
              radius="xl"
              defaultValue={[summaries[0].id]}
              classNames={{ item: classes.item, control: classes.control }}
            >
              {summaries.map(summary => (
                <SummaryItem key={summary.id} summary={summary} />
              ))}
            </Accordion>
            <NextPageButton query={query}>Show earlier summaries</NextPageButton>
          </Stack>
        )
      }
    </QueryState>
  );
}
