export function createTestCardServices() {
  return {};
}
