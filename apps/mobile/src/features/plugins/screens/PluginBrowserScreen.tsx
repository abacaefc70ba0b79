export default function PluginBrowserScreen() {
  return null;
}
