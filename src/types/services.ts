import type { CardServices } from './cardServices';
import type { HealthSource } from './health';
import type { MapServices } from './mapServices';
import type { ReportServices } from './reportServices';
import type { LocalePreferences } from './settings';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type ExportedFile = {
  uri: string;
  name: string;
  mimeType: 'image/jpeg' | 'image/png' | 'application/pdf';
};

export interface SystemService {
  readonly appVersion: string;
  getLocalePreferences(): LocalePreferences;
  /** Reads the operating system's connectivity state and sends no request. */
  isOnline(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  hideSplashScreen(): void;
  /** Resolves when the share sheet closes, with the same result for success and cancellation. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Deletes the images and PDFs that earlier launches generated. */
  deleteTemporaryFiles(): Promise<void>;
}

/** Everything that touches the device. Only an entry point decides on the implementations. */
export type Services = {
  health: HealthSource;
  storage: KeyValueStore;
  system: SystemService;
  card: CardServices;
  maps: MapServices;
  report: ReportServices;
};
