export function createTestMapServices() {
  return {};
}
