import { Button } from '@mantine/core';
import { getErrorMessage } from '../errors';
import { Notice } from './Notice';

/** Loads the next page of the infinite `query`. Renders nothing after the last page. */
export function NextPageButton({ query, children }) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <>
      {query.isFetchNextPageError && <Notice color="danger">{getErrorMessage(query.error)}</Notice>}
      <Button
        variant="light"
        mx="auto"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {children}
      </Button>
    </>
  );
}
