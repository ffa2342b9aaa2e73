export function getHealth() {
  return {};
}
