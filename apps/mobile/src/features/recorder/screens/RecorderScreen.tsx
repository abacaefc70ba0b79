export default function RecorderScreen() {
  return null;
}
