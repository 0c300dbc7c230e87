import type { ComponentRef, ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

/** Everything that needs a device. The entry point passes an implementation to `createApp`. */
export interface Platform {
  config: { apiBaseUrl: string };
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  camera: Camera;
  viewCapture: ViewCapture;
  files: Files;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  dateTimePicker: DateTimePicker;
  network: Network;
  locale: Locale;
  splashScreen: SplashScreen;
}

/** A temporary file. Its receiver deletes it with `Files.deleteFile`. */
export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export interface TokenStorage {
  /** Resolves to null if no token is stored or the storage is unreadable. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PhotoResult =
  | { status: 'captured'; file: LocalFile }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Camera {
  /** Takes a photo of at most 2,000 pixels a side. */
  capturePhoto(): Promise<PhotoResult>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Saves a mounted view as a PNG of `size` pixels. */
  captureView(
    viewRef: RefObject<ComponentRef<typeof View> | null>,
    size: ImageSize,
  ): Promise<LocalFile>;
}

export interface Files {
  /** Rejects if the file no longer exists. */
  appendToForm(form: FormData, field: string, file: LocalFile): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(file: LocalFile): Promise<void>;
  /** Deletes every photo, capture, picked document and shared file. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to a copy of a CSV or XLSX file, or to null if the user cancels. */
  pickSpreadsheet(): Promise<LocalFile | null>;
}

export interface SharedFile {
  name: string;
  type: string;
  base64: string;
}

/** Both methods also resolve if the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The bounds apply in date mode only. */
  minimumDate?: Date;
  maximumDate?: Date;
  timeZone: string;
  language: string;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Called when a dialog closes, after `onChange` if the user confirmed. */
  onClose(): void;
}

export interface DateTimePicker {
  /** True if `Picker` draws in the layout, false if mounting it opens a dialog. */
  isInline: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}

export interface Network {
  /** Reports the current state and every change. Returns the unsubscribe function. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}

export interface Locale {
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface SplashScreen {
  hideSplashScreen(): Promise<void>;
}
