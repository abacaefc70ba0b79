export default function TrackerScreen() {
  return null;
}
