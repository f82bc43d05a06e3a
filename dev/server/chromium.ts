import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Chromium not found as ${names.join(', ')}. Install it or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
  };
}
