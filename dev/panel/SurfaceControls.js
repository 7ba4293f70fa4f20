export function SurfaceControls() {
  return null;
}
