export default function WebCaptureScreen() {
  return null;
}
