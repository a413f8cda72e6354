export function HomeTiles() {
  return null;
}
