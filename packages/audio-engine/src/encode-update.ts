import {
  CONTROL_TARGET_KINDS,
  type CompiledCcLane,
  type CompiledChannel,
  type CompiledControl,
  type CompiledMidiOutput,
  type CompiledNoteTable,
  type CompiledPlugin,
  type CompiledSong,
  type CompiledTrack,
  type EngineUpdate,
  type PatternChange,
  type RoutedInstrument,
} from '@polyrow/contracts';

import type { KeyRegistry } from './key-registry';
import { UpdateWriter } from './update-writer';

// cpp/engine/UpdateDecoder.cpp reads these fields in the same order.

function writeSong(writer: UpdateWriter, song: CompiledSong): void {
  writer.writeNumber(song.bpm);
  writer.writeNumber(song.swingRows);
  writer.writeOptional(song.lockedRandomSeed, (seed) => writer.writeNumber(seed));
  writer.writeNumber(song.durationSeconds);
  writer.writeList(song.sections, (section) => {
    writer.writeKey(section.id);
    writer.writeKey(section.patternId);
    writer.writeNumber(section.repeatCount);
    writer.writeNumber(section.bpm);
    writer.writeNumber(section.startSeconds);
    writer.writeKeys(section.mutedTrackIds);
  });
}

function writeNoteTable(writer: UpdateWriter, table: CompiledNoteTable): void {
  writer.writeNumber(table.entriesPerRow);
  writer.writeNumber(table.loopStartIndex ?? -1);
  writer.writeNumbers(table.entries);
}

function writePlugin(writer: UpdateWriter, plugin: CompiledPlugin | undefined): void {
  writer.writeOptional(plugin, ({ instanceId, componentId, stateBlob, parameterIds }) => {
    writer.writeString(instanceId);
    writer.writeString(componentId);
    writer.writeString(stateBlob);
    writer.writeList(parameterIds, (parameterId) => writer.writeString(parameterId));
  });
}

function writeInstrument(writer: UpdateWriter, instrument: RoutedInstrument): void {
  writer.writeKey(instrument.id);
  writer.writeString(instrument.type);
  writer.writeNumbers(instrument.parameters);
  writer.writeNumbers(instrument.structure);
  writer.writeKeys(instrument.sampleIds);
  writer.writeNumber(instrument.zoneCount);
  writer.writeNumber(instrument.sliceCount);
  writer.writeNumber(instrument.bypassTrackEffects);
  writePlugin(writer, instrument.plugin);
}

function writeChannel(writer: UpdateWriter, channel: CompiledChannel): void {
  writer.writeList(channel.effects, (effect) => {
    writer.writeKey(effect.id);
    writer.writeString(effect.type);
    writer.writeNumbers(effect.parameters);
    writer.writeKey(effect.sidechainTrackId);
    writePlugin(writer, effect.plugin);
  });
  writer.writeNumbers(channel.fader);
}

function writeControl(writer: UpdateWriter, trackId: string, control: CompiledControl): void {
  writer.writeNumber(writer.keys.getControlKey(trackId, control.path));
  writer.writeNumber(CONTROL_TARGET_KINDS.indexOf(control.targetKind));
  writer.writeKey(control.slotId);
  writer.writeNumber(control.parameterIndex);
  writer.writeNumber(control.isStepped);
  writer.writeNumbers(control.lane);
  writer.writeList(control.macroMappings, (mapping) => {
    writer.writeNumber(mapping.macroIndex);
    writer.writeNumbers(mapping.values);
  });
}

function writeCcLanes(writer: UpdateWriter, lanes: CompiledCcLane[]): void {
  writer.writeList(lanes, (lane) => {
    writer.writeNumber(lane.controller);
    writer.writeNumbers(lane.values);
  });
}

function writeMidiOutput(writer: UpdateWriter, output: CompiledMidiOutput): void {
  writer.writeString(output.endpointId);
  writer.writeNumber(output.channel);
  writer.writeNumber(output.bank ?? -1);
  writer.writeNumber(output.program ?? -1);
  writeCcLanes(writer, output.ccLanes);
}

function writeTrack(writer: UpdateWriter, track: CompiledTrack): void {
  writer.writeKey(track.id);
  // Keys differ between sessions, so random draws hash the id itself.
  writer.writeString(track.id);
  writeChannel(writer, track);
  writer.writeKey(track.instrumentId);
  writer.writeNumber(track.lengthRows);
  writer.writeNumbers(track.groove);
  writer.writeList(track.macros, (macro) => {
    writer.writeNumber(writer.keys.getControlKey(track.id, macro.path));
    writer.writeNumber(macro.value);
  });
  writer.writeList(track.controls, (control) => writeControl(writer, track.id, control));
  writer.writeNumber(track.isMidiOnly);
  writer.writeOptional(track.midiOutput, (output) => writeMidiOutput(writer, output));
}

function writePattern(writer: UpdateWriter, pattern: PatternChange): void {
  writer.writeKey(pattern.id);
  writer.writeNumber(pattern.rowCount);
  writer.writeNumber(pattern.rowsPerBeat);
  writer.writeList(pattern.clips, (clip) => {
    writer.writeKey(clip.trackId);
    writer.writeNumber(clip.lengthRows ?? 0);
    writer.writeKeys(clip.instrumentIds);
    writer.writeNumbers(clip.steps);
    writer.writeOptional(clip.ccLanes, (lanes) => writeCcLanes(writer, lanes));
    writer.writeOptional(clip.lanes, (lanes) =>
      writer.writeList(lanes, (lane) => writer.writeNumbers(lane)),
    );
  });
}

/** One buffer crosses the binding far faster than a tree of objects. */
export function encodeUpdate(
  update: EngineUpdate,
  keys: KeyRegistry,
  resolvePath: (path: string) => string,
): { values: ArrayBuffer; strings: string[] } {
  const writer = new UpdateWriter(keys);
  writer.writeNumber(update.isReset ?? false);
  writer.writeOptional(update.song, (song) => writeSong(writer, song));
  writer.writeOptional(update.noteTables, (tables) =>
    writer.writeList(tables, (table) => writeNoteTable(writer, table)),
  );
  writer.writeKeys(update.removedSampleIds);
  writer.writeList(update.samples, (sample) => {
    writer.writeKey(sample.id);
    writer.writeString(resolvePath(sample.path));
  });
  writer.writeKeys(update.removedInstrumentIds);
  writer.writeList(update.instruments, (instrument) => writeInstrument(writer, instrument));
  writer.writeOptional(update.trackOrder, (trackOrder) => {
    writer.writeList(update.tracks, (track) => writeTrack(writer, track));
    writer.writeList(trackOrder, (entry) => {
      writer.writeKey(entry.id);
      writer.writeNumber(entry.isAudible);
    });
  });
  writer.writeList(update.buses, (bus) => writeChannel(writer, bus));
  writer.writeKeys(update.removedPatternIds);
  writer.writeList(update.patterns, (pattern) => writePattern(writer, pattern));
  return { values: writer.getBuffer(), strings: writer.strings };
}
