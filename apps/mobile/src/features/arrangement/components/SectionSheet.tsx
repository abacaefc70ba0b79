import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatternList } from '@/features/patterns/components/PatternList';
import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { patternSelected, tabSelected } from '@/features/selection/selection-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  deleteSection,
  duplicateSection,
  getById,
  LIMITS,
  listPatternUses,
  makeSectionUnique,
  moveSection,
  renameSection,
  setSectionBpm,
  setSectionPattern,
  setSectionRepeats,
  toggleSectionMute,
  type Section,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  FieldButton,
  LabelButton,
  ListCard,
  ModalSheet,
  NumberStepper,
  SectionLabel,
  SwitchItem,
} from '@polyrow/ui';

import { TrackToggle } from './TrackToggle';

interface SectionSheetProps {
  section: Section;
  onClose: () => void;
}

export function SectionSheet({ section, onClose }: SectionSheetProps) {
  const { applyEdit, gestureProps } = useProjectEditor();
  const project = useAppSelector(selectProject);
  const [openSheet, setOpenSheet] = useState<'name' | 'pattern' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const sectionIndex = project.arrangement.indexOf(section);
  const changeBpm = (bpm: number | null) =>
    applyEdit('Section tempo', (draft) => setSectionBpm(draft, section.id, bpm));

  function changePattern(patternId: string) {
    closeSheet();
    applyEdit('Section pattern', (draft) => setSectionPattern(draft, section.id, patternId));
  }

  return (
    <>
      <ModalSheet
        isOpen
        onClose={onClose}
        title={section.name}
        detail={`Section ${sectionIndex + 1} of ${project.arrangement.length}`}
      >
        <View style={styles.row}>
          <FieldButton
            label="Name"
            valueText={section.name}
            icon="pencil-outline"
            onPress={() => setOpenSheet('name')}
            style={styles.fill}
          />
          <FieldButton
            label="Pattern"
            valueText={getById(project.patterns, section.patternId).name}
            onPress={() => setOpenSheet('pattern')}
            style={styles.fill}
          />
        </View>
        <View style={styles.row}>
          <NumberStepper
            label="Repeats"
            value={section.repeats}
            min={1}
            max={LIMITS.repeatCount}
            onChange={(repeats) =>
              applyEdit('Section repeats', (draft) => setSectionRepeats(draft, section.id, repeats))
            }
            {...gestureProps}
            style={styles.fill}
          />
          <NumberStepper
            label="Position"
            value={sectionIndex + 1}
            min={1}
            max={project.arrangement.length}
            onChange={(position) =>
              applyEdit('Move section', (draft) => moveSection(draft, sectionIndex, position - 1))
            }
            {...gestureProps}
            style={styles.fill}
          />
        </View>
        <ListCard>
          <SwitchItem
            title="Own tempo"
            subtitle={
              section.bpm === null
                ? `Follows the project's ${project.bpm} BPM`
                : 'For this section only'
            }
            value={section.bpm !== null}
            onChange={(isOn) => changeBpm(isOn ? project.bpm : null)}
          />
        </ListCard>
        {section.bpm !== null && (
          <NumberStepper
            label="BPM"
            value={section.bpm}
            min={LIMITS.minBpm}
            max={LIMITS.maxBpm}
            onChange={changeBpm}
            {...gestureProps}
          />
        )}
        <SectionLabel title="Tracks that play" />
        <View style={styles.tracks}>
          {project.tracks.map((track) => (
            <TrackToggle
              key={track.id}
              track={track}
              label={`${track.name} plays in this section`}
              isOn={!section.mutedTrackIds.includes(track.id)}
              onPress={() =>
                applyEdit('Section mutes', (draft) =>
                  toggleSectionMute(draft, section.id, track.id),
                )
              }
              style={styles.track}
            />
          ))}
        </View>
        <SectionActions
          section={section}
          isPatternShared={listPatternUses(project, section.patternId).length > 1}
          onDone={onClose}
        />
      </ModalSheet>
      <RenameSheet
        isOpen={openSheet === 'name'}
        onClose={closeSheet}
        title="Rename section"
        name={section.name}
        onRename={(name) =>
          applyEdit('Rename section', (draft) => renameSection(draft, section.id, name))
        }
      />
      <ModalSheet
        isOpen={openSheet === 'pattern'}
        onClose={closeSheet}
        title="Pattern"
        detail={section.name}
      >
        <PatternList selectedPatternId={section.patternId} onSelect={changePattern} />
      </ModalSheet>
    </>
  );
}

interface SectionActionsProps {
  section: Section;
  isPatternShared: boolean;
  onDone: () => void;
}

function SectionActions({ section, isPatternShared, onDone }: SectionActionsProps) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();

  function showPattern() {
    onDone();
    dispatch(patternSelected(section.patternId));
    dispatch(tabSelected('pattern'));
  }

  function addCopy() {
    onDone();
    applyEdit('Duplicate section', (project) =>
      duplicateSection(project, section.id, randomUUID()),
    );
  }

  function removeSection() {
    onDone();
    applyEdit('Delete section', (project) => deleteSection(project, section.id));
  }

  return (
    <View>
      <View style={styles.row}>
        <LabelButton
          label="Edit notes"
          icon="grid-outline"
          variant="tonal"
          onPress={showPattern}
          style={styles.fill}
        />
        <LabelButton
          label="Duplicate"
          icon="duplicate-outline"
          variant="secondary"
          onPress={addCopy}
          style={styles.fill}
        />
      </View>
      <View style={styles.row}>
        <LabelButton
          label="Make unique"
          icon="git-branch-outline"
          variant="secondary"
          isDisabled={!isPatternShared}
          onPress={() =>
            applyEdit('Make unique', (project) =>
              makeSectionUnique(project, section.id, randomUUID()),
            )
          }
          style={styles.fill}
        />
        <LabelButton
          label="Delete"
          icon="trash-outline"
          variant="danger"
          onPress={removeSection}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  tracks: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  track: { width: '25%' },
});
