export default function CrateScreen() {
  return null;
}
