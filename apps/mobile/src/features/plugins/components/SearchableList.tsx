import { useState, type ReactNode } from 'react';

import { AppText, LabelButton, SearchField } from '@polyrow/ui';

import { matchesQuery } from '../search';

interface SearchableListProps<Item> {
  items: readonly Item[];
  /** More items than this get a search field, and appear a page at a time. */
  pageSize: number;
  searchLabel: string;
  getText: (item: Item) => string;
  renderItems: (items: Item[]) => ReactNode;
}

/** A plug-in can have a thousand parameters or presets. */
export function SearchableList<Item>({
  items,
  pageSize,
  searchLabel,
  getText,
  renderItems,
}: SearchableListProps<Item>) {
  const [query, setQuery] = useState('');
  const [pageCount, setPageCount] = useState(1);
  const matches = items.filter((item) => matchesQuery(getText(item), query));
  const shownCount = pageCount * pageSize;
  return (
    <>
      {(items.length > pageSize || query !== '') && (
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText variant="detail" tone="muted">
          Nothing has that name.
        </AppText>
      ) : (
        renderItems(matches.slice(0, shownCount))
      )}
      {matches.length > shownCount && (
        <LabelButton
          label={`Show more (${matches.length - shownCount})`}
          variant="secondary"
          onPress={() => setPageCount(pageCount + 1)}
        />
      )}
    </>
  );
}
