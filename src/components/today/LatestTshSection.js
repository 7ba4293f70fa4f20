export function LatestTshSection() {
  return null;
}
