import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AutomationPanel } from '@/features/automation/components/AutomationPanel';
import { MacroKnobs } from '@/features/automation/components/MacroKnobs';
import { MacroSheet } from '@/features/automation/components/MacroSheet';
import { BounceButton } from '@/features/bounce/components/BounceButton';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { GrooveSheet } from '@/features/tables/components/GrooveSheet';
import { NoteTablesSheet } from '@/features/tables/components/NoteTablesSheet';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  FieldButton,
  ListCard,
  ListItem,
  PressableBase,
  ScreenLayout,
  SectionLabel,
  useLayoutClass,
} from '@polyrow/ui';

import { TrackActionsSheet } from '../components/TrackActionsSheet';
import { TrackHeader } from '../components/TrackHeader';
import { TrackInstrumentSheet } from '../components/TrackInstrumentSheet';
import { TrackLengthCard } from '../components/TrackLengthCard';

export default function TrackSettingsScreen({
  navigation,
  route,
}: NativeStackScreenProps<WorkspaceRoutes, 'TrackSettings'>) {
  const isCompact = useLayoutClass() === 'compact';
  const scrollView = useRef<ScrollView>(null);
  const paramPath = route.params?.paramPath;
  // A knob's long press opens this screen for its lane, which lies below the fold on a phone.
  const showRequestedLane = () =>
    isCompact && paramPath !== undefined && scrollView.current?.scrollToEnd({ animated: false });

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
      <ScrollView
        ref={scrollView}
        onContentSizeChange={showRequestedLane}
        contentContainerStyle={[styles.content, !isCompact && styles.columns]}
      >
        <View style={[styles.column, !isCompact && styles.fill]}>
          <TrackLengthCard />
          <SoundFields />
          <MacroSection />
        </View>
        <View style={[styles.column, !isCompact && styles.fill]}>
          <AutomationPanel
            selectedPath={paramPath}
            onSelectPath={(path) => navigation.setParams({ paramPath: path })}
          />
          <MoreSettings />
        </View>
      </ScrollView>
    </ScreenLayout>
  );
}

function SoundFields() {
  const instrumentName = useAppSelector((state) => selectCurrentInstrument(state)?.name ?? 'None');
  const grooveName = useAppSelector((state) => {
    const { grooveId } = selectCurrentTrack(state);
    return selectProject(state).grooves.find(({ id }) => id === grooveId)?.name ?? 'Project swing';
  });
  const [openSheet, setOpenSheet] = useState<'instrument' | 'groove' | null>(null);
  return (
    <View style={styles.columns}>
      <FieldButton
        label="Instrument"
        valueText={instrumentName}
        icon="chevron-forward"
        onPress={() => setOpenSheet('instrument')}
        style={styles.fill}
      />
      <FieldButton
        label="Groove"
        valueText={grooveName}
        onPress={() => setOpenSheet('groove')}
        style={styles.fill}
      />
      <TrackInstrumentSheet
        isOpen={openSheet === 'instrument'}
        onClose={() => setOpenSheet(null)}
      />
      <GrooveSheet isOpen={openSheet === 'groove'} onClose={() => setOpenSheet(null)} />
    </View>
  );
}

function MacroSection() {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <View>
      <SectionLabel
        title="Macros"
        action={
          <PressableBase role="button" onPress={() => setEditedIndex(0)} style={styles.textButton}>
            <AppText variant="label" tone="primary">
              Edit targets
            </AppText>
          </PressableBase>
        }
      />
      <MacroKnobs />
      <MacroSheet macroIndex={editedIndex} onMacroIndexChange={setEditedIndex} />
    </View>
  );
}

function MoreSettings() {
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const tableCount = useAppSelector((state) => selectProject(state).noteTables.length);
  const [openSheet, setOpenSheet] = useState<'tables' | 'track' | null>(null);
  return (
    <>
      <ListCard>
        <ListItem
          title="Note tables"
          icon="stats-chart-outline"
          valueText={String(tableCount)}
          hasChevron
          onPress={() => setOpenSheet('tables')}
        />
        <ListItem
          title="Name, colour and more"
          icon="color-palette-outline"
          hasChevron
          onPress={() => setOpenSheet('track')}
        />
      </ListCard>
      <NoteTablesSheet isOpen={openSheet === 'tables'} onClose={() => setOpenSheet(null)} />
      <TrackActionsSheet
        trackId={trackId}
        isOpen={openSheet === 'track'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  fill: { flex: 1 },
  textButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
