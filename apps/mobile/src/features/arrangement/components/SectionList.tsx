import { useState } from 'react';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { getSongTimeline, moveSection } from '@polyrow/project';
import { EmptyView, ReorderableList } from '@polyrow/ui';

import { SectionRow } from './SectionRow';
import { SectionSheet } from './SectionSheet';

interface SectionListProps {
  onAddSection: () => void;
}

export function SectionList({ onAddSection }: SectionListProps) {
  const { applyEdit } = useProjectEditor();
  const project = useAppSelector(selectProject);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedSection = project.arrangement.find(({ id }) => id === editedId);

  if (project.arrangement.length === 0) {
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
        items={getSongTimeline(project)}
        getKey={({ section }) => section.id}
        getLabel={({ section }) => section.name}
        gap={6}
        onMove={(fromIndex, toIndex) =>
          applyEdit('Move section', (draft) => moveSection(draft, fromIndex, toIndex))
        }
        renderItem={({ section, pattern, durationSeconds }, index, { handle }) => (
          <SectionRow
            section={section}
            pattern={pattern}
            sectionIndex={index}
            durationSeconds={durationSeconds}
            dragHandle={handle}
            onEdit={() => setEditedId(section.id)}
          />
        )}
      />
      {editedSection && <SectionSheet section={editedSection} onClose={() => setEditedId(null)} />}
    </>
  );
}
