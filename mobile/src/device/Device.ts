import type { TextDirection } from '@klarzeit/common';
import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

/** Every side effect of the phone. The entry point passes one implementation to the app. */
export type Device = {
  appVersion: string;
  sqlite: Sqlite;
  keychain: Keychain;
  storage: KeyValueStorage;
  location: Location;
  camera: Camera;
  maps: Maps;
  network: Network;
  appState: AppState;
  notifications: Notifications;
  crashReports: CrashReports;
  layout: Layout;
  clock: Clock;
  /** Returns the user's preferred locales, such as "de-DE", most preferred first. */
  getLocaleTags(): string[];
  /** Returns a random UUID. */
  createId(): string;
  vibrate(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export type SqliteConnection = {
  /** Runs one statement, and returns each row as an array of column values. */
  execute(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

/** A `name` is a file name, such as "demo.sqlite". The caller sets pragmas and runs migrations. */
export type Sqlite = {
  /** Opens the file, creating it when missing. */
  open(name: string): Promise<SqliteConnection>;
  /** Deletes a closed file with its WAL. A missing file is no error. */
  delete(name: string): Promise<void>;
};

export type Keychain = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** "undetermined" means that a request can still show the system dialog. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Permission = {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system dialog if the system still allows it, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
};

export type Position = { lat: number; lng: number; accuracyM: number; mocked: boolean };

export type Location = Permission & {
  /** Resolves to a fresh position, or null when none is available. Never asks for permission. */
  getPosition(timeoutMs: number): Promise<Position | null>;
};

export type QrScannerProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame with a QR code, so the same content arrives repeatedly. */
  onScan(content: string): void;
  /** Called when the phone has no usable camera. */
  onError(): void;
};

export type Camera = Permission & {
  /** The camera picture, filling its parent. */
  QrScanner: ComponentType<QrScannerProps>;
};

export type SiteMapProps = { lat: number; lng: number; radiusM: number; isDark: boolean };

export type MapDestination = { address: string; lat: number | null; lng: number | null };

export type Maps = {
  /** A static map of a site and its radius, filling its parent. Null in a build without a key. */
  SiteMap: ComponentType<SiteMapProps> | null;
  /** Opens the system's map app. Rejects when there is none. */
  openDestination(destination: MapDestination): Promise<void>;
};

export type SocketListener = { onOpen(): void; onMessage(data: string): void; onClose(): void };

export type Network = {
  /** Ends in "/api", without a trailing slash. */
  apiBaseUrl: string;
  /** The transport of the API client. */
  httpAdapter: AxiosRequestConfig['adapter'];
  /** Reports the current state, then each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Opens a WebSocket. `onClose` follows a failure too, but not the returned function's call. */
  openSocket(url: string, protocols: string[], listener: SocketListener): Unsubscribe;
};

export type AppState = {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type Reminder = {
  id: string;
  /** Epoch milliseconds, in the future. */
  triggerAt: number;
  title: string;
  body: string;
  /** The name of the Android channel, in the user's language. */
  channelName: string;
};

export type Notifications = {
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces a scheduled reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  /** Removes every reminder, scheduled or already shown. */
  cancelAll(): Promise<void>;
};

export type CrashReports = {
  report(error: Error): void;
  setEmployeeId(employeeId: string | null): void;
};

export type Layout = {
  /** Sets the direction of the next launch. The running app follows its own `direction` styles. */
  setDirection(direction: TextDirection): void;
};

export type Clock = {
  /** Returns epoch milliseconds. */
  now(): number;
  /** Returns the device's offset from UTC at `instant`, positive east of Greenwich. */
  getUtcOffsetMinutes(instant: number): number;
  /** Runs `callback` once after `delayMs`, whatever happens to the wall clock. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
};
