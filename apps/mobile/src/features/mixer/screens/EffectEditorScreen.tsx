export default function EffectEditorScreen() {
  return null;
}
