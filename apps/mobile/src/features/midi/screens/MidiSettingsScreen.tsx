export default function MidiSettingsScreen() {
  return null;
}
