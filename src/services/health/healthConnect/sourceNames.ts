const APP_NAMES = new Map([
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.fitnesskeeper.runkeeper.pro', 'Runkeeper'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.huawei.health', 'Huawei Health'],
  ['com.mapmyrun.android2', 'MapMyRun'],
  ['com.nike.plusgps', 'Nike Run Club'],
  ['com.onepeloton.callisto', 'Peloton'],
  ['com.ouraring.oura', 'Oura'],
  ['com.runtastic.android', 'adidas Running'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.strava', 'Strava'],
  ['com.stt.android.suunto', 'Suunto'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['com.yf.smart.coros.dist', 'COROS'],
  ['de.dennisguse.opentracks', 'OpenTracks'],
  ['fi.polar.polarflow', 'Polar Flow'],
  ['nl.appyhapps.healthsync', 'Health Sync'],
]);

const GENERIC_PACKAGE_SEGMENTS = new Set(['android', 'app', 'apps', 'github', 'mobile', 'release']);

/** Health Connect gives only a package name. An unknown "com.acme.trail" becomes "Acme Trail". */
export function getSourceName(packageName: string): string {
  const [, ...segments] = packageName.split(/[._]/);
  const words = [...new Set(segments)]
    .filter((segment) => segment && !GENERIC_PACKAGE_SEGMENTS.has(segment))
    .map((segment) => segment[0].toUpperCase() + segment.slice(1));
  return APP_NAMES.get(packageName) ?? (words.join(' ') || 'Health Connect');
}
