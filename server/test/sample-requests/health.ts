export function getHealth() {
  return {};
}

export function getReadiness() {
  return {};
}
