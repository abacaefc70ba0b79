import { memo, useState } from 'react';

import { selectPatterns } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatCount, formatListNumber } from '@polyrow/project';
import { AppText, LabelButton, ListCard, ListItem, SearchField } from '@polyrow/ui';

const PAGE_SIZE = 24;

interface PatternRowProps {
  patternId: string;
  name: string;
  number: string;
  rowCount: number | undefined;
  isSelected: boolean;
  onSelect: (patternId: string) => void;
}

// Memoized by hand: an edit of one pattern must not render the rows of the others.
const PatternRow = memo(function PatternRow(props: PatternRowProps) {
  const { patternId, name, number, rowCount, isSelected, onSelect } = props;
  return (
    <ListItem
      title={name}
      accessibilityLabel={`${number} ${name}`}
      leading={
        <AppText variant="transport" tone="subtle" isDense>
          {number}
        </AppText>
      }
      valueText={rowCount === undefined ? undefined : formatCount(rowCount, 'row')}
      isChecked={isSelected}
      onPress={() => onSelect(patternId)}
    />
  );
});

interface PatternListProps {
  selectedPatternId: string | null;
  /** False in a narrow column. */
  hasRowCounts?: boolean;
  onSelect: (patternId: string) => void;
}

/** Shows one page at a time, so that a sheet opens as fast with 256 patterns as with 24. */
export function PatternList({
  selectedPatternId,
  hasRowCounts = true,
  onSelect,
}: PatternListProps) {
  const patterns = useAppSelector(selectPatterns);
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = patterns
    .map((pattern, index) => ({ pattern, number: formatListNumber(index) }))
    .filter(({ pattern, number }) =>
      `${number} ${pattern.name}`.toLowerCase().includes(query.trim().toLowerCase()),
    );

  return (
    <>
      {patterns.length > PAGE_SIZE && (
        <SearchField label="Search patterns" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText variant="detail" tone="muted">
          No pattern matches this search.
        </AppText>
      ) : (
        <ListCard>
          {matches.slice(0, visibleCount).map(({ pattern, number }) => (
            <PatternRow
              key={pattern.id}
              patternId={pattern.id}
              name={pattern.name}
              number={number}
              rowCount={hasRowCounts ? pattern.rows : undefined}
              isSelected={pattern.id === selectedPatternId}
              onSelect={onSelect}
            />
          ))}
        </ListCard>
      )}
      {matches.length > visibleCount && (
        <LabelButton
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
