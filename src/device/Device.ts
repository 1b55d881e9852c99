import type {ComponentType, ReactElement} from 'react';
import type {PushService} from './PushService';

export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CrashReports {
  setUser(userId: string | null): void;
  /** `path` is the route's pattern, so it holds no id and no search text. */
  noteFailedCall(call: {method: string; path: string; status: number}): void;
  capture(error: unknown): void;
}

/** Can be appended to a `FormData` as it is. */
export interface PickedFile {
  uri: string;
  name: string;
  type: string;
  size: number | null;
}

export type FileKind = 'pdf' | 'spreadsheet';

export type ImageOrigin = 'camera' | 'library';

/** A server URL with the headers that authenticate a request for it. */
export interface AuthorizedSource {
  uri: string;
  headers: Record<string, string>;
}

export interface AuthorizedImageProps {
  source: AuthorizedSource;
  resizeMode: 'cover' | 'contain';
  onError(): void;
}

export interface PdfViewProps {
  source: AuthorizedSource;
  /** Shows only this page, from 1, edge to edge and without scrolling or zoom. */
  page?: number;
  onError(): void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
  mediaType: string;
  onProgress?: OnProgress;
}

/** The server's status, 0 if no reply came, with its parsed body where it refused. */
export interface DownloadOutcome {
  status: number;
  refusal?: unknown;
  cancelled?: boolean;
}

export interface GradientProps {
  colors: string[];
  diagonal?: boolean;
}

export interface GradientTextProps {
  colors: string[];
  children: ReactElement;
}

/** Values are `YYYY-MM-DD` days or `HH:mm` times, of no zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: string;
  min?: string;
  max?: string;
  onPick(value: string): void;
  onCancel(): void;
}

/** All that the app needs of the phone. An entry point hands it in. */
export interface Device {
  deviceId(): Promise<string>;
  /** The name by which its user knows the phone. */
  getDeviceName(): Promise<string>;
  keychain: Keychain;
  storage: Storage;
  crashReports: CrashReports;
  push?: PushService;
  /** Reports whether there is a network, now and on each change. */
  watchNetwork(onChange: (isUp: boolean) => void): () => void;
  /** Null when the user cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
  /** Scaled down for upload. Empty when the user cancels. */
  pickImages(origin: ImageOrigin, maxCount: number): Promise<PickedFile[]>;
  /** Requests permission. Null when it is denied; rejects when there is no fix. */
  getCurrentLocation(): Promise<Coordinates | null>;
  /** Fetches a file to a place where the user can open it. */
  saveDownload(download: Download): Promise<DownloadOutcome>;
  /** Fills its parent, behind the parent's other children. */
  Gradient: ComponentType<GradientProps>;
  GradientText: ComponentType<GradientTextProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent. */
  AuthorizedImage: ComponentType<AuthorizedImageProps>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** A view-only map that fills its parent. Undefined in a build with no maps key. */
  MapPin?: ComponentType<Coordinates>;
}
