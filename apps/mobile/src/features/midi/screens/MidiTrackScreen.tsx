import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuditionKeyboard } from '@/features/synth/components/AuditionKeyboard';
import { TrackHeader } from '@/features/tracks/components/TrackHeader';
import { TrackInstrumentSheet } from '@/features/tracks/components/TrackInstrumentSheet';
import { useAppDispatch } from '@/store/hooks';
import { LabelButton, ListCard, ListItem, ScreenLayout, SectionLabel } from '@polyrow/ui';

import { CcLaneSection } from '../components/CcLaneSection';
import { MidiColumns } from '../components/MidiColumns';
import { TrackOutputFields } from '../components/TrackOutputFields';
import { sendPanic } from '../midi-commands';

/** The Sound tab of a track whose sound comes from another device or app. */
export default function MidiTrackScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isInstrumentSheetOpen, setIsInstrumentSheetOpen] = useState(false);
  const links = (
    <ListCard>
      <ListItem
        title="Ports, clock and latency"
        icon="git-network-outline"
        hasChevron
        onPress={() => navigation.navigate('MidiSettings')}
      />
      <ListItem
        title="Add an instrument"
        subtitle="It plays along, and is heard in exports."
        icon="pulse-outline"
        hasChevron
        onPress={() => setIsInstrumentSheetOpen(true)}
      />
    </ListCard>
  );
  return (
    <View style={styles.screen}>
      <ScreenLayout
        isNested
        isScrollable
        header={
          <TrackHeader
            subtitle="MIDI track"
            actions={
              <LabelButton label="Panic" variant="danger" onPress={() => dispatch(sendPanic())} />
            }
          />
        }
      >
        <MidiColumns
          leading={
            <>
              <SectionLabel title="Output" />
              <TrackOutputFields />
            </>
          }
          trailing={links}
        >
          <CcLaneSection />
        </MidiColumns>
      </ScreenLayout>
      <AuditionKeyboard />
      <TrackInstrumentSheet
        isOpen={isInstrumentSheetOpen}
        onClose={() => setIsInstrumentSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
