/** These packages set state from their own timers, which a test cannot wrap in `act`. */
const TIMER_PACKAGE_PATTERN = /@gluestack-ui\/toast|@shopify\/flash-list/;

function isLibraryWarning(message) {
  const { stack } = new Error();
  if (message.startsWith('SafeAreaView has been deprecated')) {
    return stack.includes('@gluestack-ui/toast');
  }
  return message.includes('not wrapped in act') && TIMER_PACKAGE_PATTERN.test(stack);
}

/** Drops two known warnings, and only when a library's code causes them. */
export function filterLibraryWarnings() {
  for (const level of ['warn', 'error']) {
    const log = console[level];
    console[level] = (message, ...values) => {
      if (!isLibraryWarning(String(message))) log(message, ...values);
    };
  }
}
