export function createTestReportServices() {
  return {};
}
