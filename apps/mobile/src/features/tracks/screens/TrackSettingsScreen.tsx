export default function TrackSettingsScreen() {
  return null;
}
