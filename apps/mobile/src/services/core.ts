import type { ComponentType } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import type { Coordinates } from '../domain/location';
import type { ClockTime, IsoDate } from '../domain/time';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export interface Clock {
  getNow(): Date;
}

export interface Device {
  platform: 'android' | 'ios';
  getTimeZone(): string;
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
  /** Returns a random UUID. */
  createId(): string;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
  /** Themes the system's dialogs, pickers and keyboard inside the app. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
  addAppStateListener(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export interface Locator {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /**
   * Rejects when location services are off or no fix arrives in time. Only an interactive request
   * may ask the user to turn them on.
   */
  getPosition(options: { isInteractive: boolean }): Promise<Coordinates>;
}

export interface StoredRecord {
  tableName: string;
  rowId: string;
  json: string;
}

/** A `json` of null deletes the row. */
export type RecordChange = Omit<StoredRecord, 'json'> & { json: string | null };

export interface StoreDatabase {
  readRecords(): Promise<StoredRecord[]>;
  /** Applies all of `changes` or none. */
  writeChanges(changes: RecordChange[]): Promise<void>;
}

/** Downloaded text that is too large for the store, by file name. No backup includes it. */
export interface TextFileStore {
  /** Resolves to null if the file does not exist. */
  readText(fileName: string): Promise<string | null>;
  /** A reader never sees a partly written file. */
  writeText(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

/** The keychain or keystore, for secrets that must stay out of the store and its backups. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface Toaster {
  showSuccess(message: string): void;
  showError(message: string): void;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to true if the user confirms. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface Haptics {
  playSelection(): void;
  playTap(): void;
  playSuccess(): void;
}

export interface TextSharing {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface ErrorReporter {
  reportError(error: unknown): void;
}

/** A picker is open while it is mounted. */
export interface PickerProps<Value> {
  title: string;
  value: Value;
  onConfirm(value: Value): void;
  onCancel(): void;
}

export type DatePickerProps = PickerProps<IsoDate> & { minDate?: IsoDate; maxDate?: IsoDate };

export interface Pickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps<ClockTime>>;
}

export interface KeyboardViews {
  /** Scrolls the focused field to `bottomOffset` above the keyboard. */
  AwareScrollView: ComponentType<ScrollViewProps & { bottomOffset?: number }>;
  /** Shrinks to the space above the keyboard. */
  AvoidingView: ComponentType<ViewProps>;
  /** Moves up by the keyboard's height, less `offset.opened`. */
  StickyView: ComponentType<ViewProps & { offset?: { opened: number } }>;
}

export interface CoreServices {
  clock: Clock;
  device: Device;
  locator: Locator;
  storeDatabase: StoreDatabase;
  textFileStore: TextFileStore;
  secureStorage: SecureStorage;
  toaster: Toaster;
  dialogs: Dialogs;
  haptics: Haptics;
  textSharing: TextSharing;
  errorReporter: ErrorReporter;
  pickers: Pickers;
  keyboardViews: KeyboardViews;
}
