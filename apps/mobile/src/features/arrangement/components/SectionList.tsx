import { useState } from 'react';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useAppSelector } from '@/store/hooks';
import { moveSection, type Section } from '@polyrow/project';
import { sizes } from '@polyrow/theme';
import { EmptyView, ReorderableList, useBoundedDeferredValue, type ListScroll } from '@polyrow/ui';

import { selectArrangement } from '../selectors';
import { SectionRow } from './SectionRow';
import { SectionSheet } from './SectionSheet';

/** A row's content and its card's border. */
const ROW_HEIGHT = sizes.listItem + 2;

interface SectionListProps {
  scroll: ListScroll;
  onAddSection: () => void;
}

/** An insertion renumbers every later row, and is deferred. A dropped row must not jump back. */
function useShownSections(arrangement: Section[]): Section[] {
  const deferredArrangement = useBoundedDeferredValue(arrangement);
  return deferredArrangement.length === arrangement.length ? arrangement : deferredArrangement;
}

export function SectionList({ scroll, onAddSection }: SectionListProps) {
  const { applyEdit } = useProjectEditor();
  const arrangement = useAppSelector(selectArrangement);
  const sections = useShownSections(arrangement);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedSection = arrangement.find(({ id }) => id === editedId);

  if (sections.length === 0) {
    return (
      <EmptyView
        icon="layers-outline"
        title="No sections yet"
        detail="A section plays a pattern a number of times. Until you add one, the song is the first pattern."
        action={{ label: 'Add a section', icon: 'add', onPress: onAddSection }}
      />
    );
  }
  return (
    <>
      <ReorderableList
        items={sections}
        getKey={({ id }) => id}
        getLabel={({ name }) => name}
        gap={6}
        scroll={scroll}
        estimatedItemSize={ROW_HEIGHT}
        onMove={(fromIndex, toIndex) =>
          applyEdit('Move section', (draft) => moveSection(draft, fromIndex, toIndex))
        }
        renderItem={(section, index, { handle }) => (
          <SectionRow
            section={section}
            sectionIndex={index}
            dragHandle={handle}
            onEdit={() => setEditedId(section.id)}
          />
        )}
      />
      {editedSection && <SectionSheet section={editedSection} onClose={() => setEditedId(null)} />}
    </>
  );
}
