import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  addGroove,
  BLANK_GROOVE,
  BUILT_IN_GROOVES,
  formatCount,
  setTrackGroove,
  type GrooveTemplate,
} from '@polyrow/project';
import { getTrackColor } from '@polyrow/theme';
import {
  IconButton,
  LabelButton,
  ListCard,
  ListItem,
  ModalSheet,
  SectionLabel,
  type SheetProps,
} from '@polyrow/ui';

import { TIMING_SCALE } from '../table-scales';
import { GrooveEditorSheet } from './GrooveEditorSheet';
import { TablePreview } from './TablePreview';

/** Chooses the selected track's groove. A built-in groove is copied into the project. */
export function GrooveSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { applyEdit } = useProjectEditor();
  const track = useAppSelector(selectCurrentTrack);
  const grooves = useAppSelector((state) => selectProject(state).grooves);
  const swingPct = useAppSelector((state) => selectProject(state).swingPct);
  const color = getTrackColor(track.colorIndex);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedGroove = grooves.find(({ id }) => id === editedId);
  const unusedTemplates = BUILT_IN_GROOVES.filter(
    (template) => !grooves.some(({ name }) => name === template.name),
  );

  const assignGroove = (grooveId: string | null) =>
    applyEdit('Groove', (project) => setTrackGroove(project, track.id, grooveId));

  function assignNewGroove(template: GrooveTemplate): string {
    const grooveId = randomUUID();
    applyEdit('Groove', (project) => {
      addGroove(project, grooveId, template);
      setTrackGroove(project, track.id, grooveId);
    });
    return grooveId;
  }

  return (
    <>
      <ModalSheet {...sheetProps} title="Groove" detail={track.name}>
        <ListCard>
          <ListItem
            title="Project swing"
            subtitle={`${swingPct}%, as set beside the tempo`}
            isChecked={track.grooveId === null}
            onPress={() => assignGroove(null)}
          />
          {grooves.map((groove) => (
            <ListItem
              key={groove.id}
              title={groove.name}
              isChecked={groove.id === track.grooveId}
              onPress={() => assignGroove(groove.id)}
              trailing={
                <IconButton
                  icon="pencil-outline"
                  label={`Edit ${groove.name}`}
                  onPress={() => setEditedId(groove.id)}
                />
              }
            />
          ))}
        </ListCard>
        <LabelButton
          label="New groove"
          icon="add"
          variant="tonal"
          onPress={() => setEditedId(assignNewGroove(BLANK_GROOVE))}
        />
        {unusedTemplates.length > 0 && (
          <>
            <SectionLabel title="Built in" />
            <ListCard>
              {unusedTemplates.map((template) => (
                <ListItem
                  key={template.name}
                  title={template.name}
                  subtitle={formatCount(template.entries.length, 'step')}
                  leading={
                    <TablePreview
                      scale={TIMING_SCALE}
                      values={template.entries.map(({ offsetRows }) => offsetRows)}
                      color={color}
                    />
                  }
                  onPress={() => assignNewGroove(template)}
                />
              ))}
            </ListCard>
          </>
        )}
      </ModalSheet>
      {editedGroove && (
        <GrooveEditorSheet groove={editedGroove} color={color} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
