export default function ProjectBrowserScreen() {
  return null;
}
