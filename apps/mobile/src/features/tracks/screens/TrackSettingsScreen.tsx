import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { AutomationPanel } from '@/features/automation/components/AutomationPanel';
import { MacroKnobs } from '@/features/automation/components/MacroKnobs';
import { MacroSheet } from '@/features/automation/components/MacroSheet';
import { BounceButton } from '@/features/bounce/components/BounceButton';
import { ParameterScrollView } from '@/features/parameters/components/ParameterScrollView';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { GrooveSheet } from '@/features/tables/components/GrooveSheet';
import { NoteTablesSheet } from '@/features/tables/components/NoteTablesSheet';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { FieldButton, LabelButton, ScreenLayout, SectionLabel, useLayoutClass } from '@polyrow/ui';

import { TrackActionsSheet } from '../components/TrackActionsSheet';
import { TrackHeader } from '../components/TrackHeader';
import { TrackInstrumentSheet } from '../components/TrackInstrumentSheet';
import { TrackLengthCard } from '../components/TrackLengthCard';

const WIDE_KNOB_SIZE = 62;

type SettingsSheet = 'instrument' | 'groove' | 'tables' | 'track';

interface FieldsProps {
  onOpenSheet: (sheet: SettingsSheet) => void;
}

export default function TrackSettingsScreen({
  navigation,
  route: { params: laneRequest },
}: NativeStackScreenProps<WorkspaceRoutes, 'TrackSettings'>) {
  const layoutClass = useLayoutClass();
  const isCompact = layoutClass === 'compact';
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const scrollView = useRef<ScrollView>(null);
  const [automationFrame, setAutomationFrame] = useState({ y: 0, height: 0 });
  const [laneChoice, setLaneChoice] = useState({ laneRequest, path: laneRequest?.paramPath });
  const [openSheet, setOpenSheet] = useState<SettingsSheet | null>(null);
  const getSheetProps = (sheet: SettingsSheet) => ({
    isOpen: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  // A new lane, or one that a knob's long press requests, lies below the fold on a phone.
  useEffect(() => {
    if (laneRequest) scrollView.current?.scrollTo({ y: automationFrame.y, animated: false });
  }, [laneRequest, automationFrame.y, automationFrame.height]);

  return (
    <ScreenLayout
      isNested
      header={
        <TrackHeader
          subtitle="Track settings"
          actions={<BounceButton />}
          onClose={navigation.goBack}
        />
      }
    >
      <ParameterScrollView scrollRef={scrollView} contentContainerStyle={styles.content}>
        <View style={!isCompact && styles.row}>
          <View style={!isCompact && styles.fill}>
            {layoutClass === 'wide' && (
              <View style={styles.heading}>
                <SectionLabel title="Track" />
              </View>
            )}
            <View style={styles.fields}>
              <TrackLengthCard />
              <SoundFields onOpenSheet={setOpenSheet} />
              {!isCompact && <OtherFields onOpenSheet={setOpenSheet} />}
            </View>
          </View>
          <View style={!isCompact && styles.fill}>
            <MacroSection />
          </View>
        </View>
        <View
          onLayout={({ nativeEvent }) => setAutomationFrame(nativeEvent.layout)}
          style={styles.automation}
        >
          <AutomationPanel
            selectedPath={
              laneChoice.laneRequest === laneRequest ? laneChoice.path : laneRequest?.paramPath
            }
            onSelectPath={(path) => setLaneChoice({ laneRequest, path })}
            onLaneAdded={(paramPath) => navigation.setParams({ paramPath })}
          />
        </View>
        {isCompact && <OtherFields onOpenSheet={setOpenSheet} />}
      </ParameterScrollView>
      <TrackInstrumentSheet {...getSheetProps('instrument')} />
      <GrooveSheet {...getSheetProps('groove')} />
      <NoteTablesSheet {...getSheetProps('tables')} />
      <TrackActionsSheet {...getSheetProps('track')} trackId={trackId} />
    </ScreenLayout>
  );
}

function SoundFields({ onOpenSheet }: FieldsProps) {
  const instrumentName = useAppSelector(
    (state) =>
      selectCurrentInstrument(state)?.name ??
      (selectCurrentTrack(state).kind === 'midi' ? 'MIDI out' : 'None'),
  );
  const grooveName = useAppSelector((state) => {
    const { grooveId } = selectCurrentTrack(state);
    return selectProject(state).grooves.find(({ id }) => id === grooveId)?.name ?? 'Project swing';
  });
  return (
    <View style={styles.row}>
      <FieldButton
        label="Instrument"
        valueText={instrumentName}
        icon="chevron-forward"
        onPress={() => onOpenSheet('instrument')}
        style={styles.fill}
      />
      <FieldButton
        label="Groove"
        valueText={grooveName}
        onPress={() => onOpenSheet('groove')}
        style={styles.fill}
      />
    </View>
  );
}

function OtherFields({ onOpenSheet }: FieldsProps) {
  const tableCount = useAppSelector((state) => selectProject(state).noteTables.length);
  return (
    <View style={styles.row}>
      <FieldButton
        label="Note tables"
        valueText={tableCount === 0 ? 'None yet' : formatCount(tableCount, 'table')}
        icon="chevron-forward"
        onPress={() => onOpenSheet('tables')}
        style={styles.fill}
      />
      <FieldButton
        label="Track"
        valueText="Name, colour…"
        icon="chevron-forward"
        onPress={() => onOpenSheet('track')}
        style={styles.fill}
      />
    </View>
  );
}

function MacroSection() {
  const isWide = useLayoutClass() === 'wide';
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <>
      <SectionLabel
        title="Macros"
        action={
          <LabelButton label="Edit targets" variant="plain" onPress={() => setEditedIndex(0)} />
        }
      />
      <MacroKnobs knobSize={isWide ? WIDE_KNOB_SIZE : undefined} style={styles.knobs} />
      <MacroSheet macroIndex={editedIndex} onMacroIndexChange={setEditedIndex} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  heading: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  fields: { gap: spacing.sm },
  automation: { flexGrow: 1, gap: spacing.sm },
  knobs: { flexGrow: 1 },
  fill: { flex: 1 },
});
