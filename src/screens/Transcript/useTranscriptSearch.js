import { useMemo, useState } from 'react';

import { createSearchIndex, searchLines } from '../../utils/transcript';

export function useTranscriptSearch(lines) {
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(lines), [lines]);
  const lineIndexes = useMemo(() => searchLines(searchIndex, query), [searchIndex, query]);
  return { query, setQuery, lineIndexes };
}
