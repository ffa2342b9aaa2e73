import type { ComponentType } from 'react';
import type { SqliteConnection } from '@/database/SqliteConnection';
import type { FileStorage } from './FileStorage';
import type { MediaPicker } from './MediaPicker';
import type { PushService } from './PushService';
import type { SignOnBrowser } from './SignOnBrowser';
import type { SmsComposer } from './SmsComposer';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a barcode, so the same payload arrives many times. */
  onScan(payload: string): void;
  onError(): void;
}

interface BarcodeScanner {
  /** Prompts if the system still allows it, and returns whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera preview. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DatePickerProps {
  /** A calendar date as YYYY-MM-DD. */
  date: string;
  onSelect(date: string): void;
  onCancel(): void;
}

/** What the app needs from its host. The entry point passes these to `<App>`. */
export interface PlatformServices {
  apiUrl: string;
  generateId(): string;
  openSqliteConnection(databaseName: string): Promise<SqliteConnection>;
  secureStorage: SecureStorage;
  barcodeScanner: BarcodeScanner;
  pushService: PushService;
  signOnBrowser: SignOnBrowser;
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  smsComposer: SmsComposer;
  /** Shown for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
