export default function MixerScreen() {
  return null;
}
