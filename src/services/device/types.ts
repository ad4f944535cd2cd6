import type {Size} from '@/domain/receipts/imageSize';

/** Scratch files go under this folder; nothing in it is part of the books. */
export const TEMP_FOLDER = 'tmp';

export interface FileEntry {
  name: string;
  size: number;
}

/**
 * The app's own files. Paths are relative, with `/`, and folders are made as
 * needed. A promise resolves once the change is stored. A full disk rejects with
 * the refusal `device.full`, and a path that holds no file with `device.missing`.
 */
export interface Files {
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** Fewer than `length` bytes where the file ends sooner. Keep `length` to about 1 MB. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces the file. For all or nothing, write elsewhere and `move`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Makes the file if needed. The cost does not grow with the file. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves one file. Any file at `to` is removed first, as a step of its own. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. Nothing there is no error. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder, in no order; none when it does not exist. */
  list(folder: string): Promise<FileEntry[]>;
  /** Lower-case hex. */
  sha256(path: string): Promise<string>;
  /** For `Image` and `PdfView`. Valid until the file changes or the app restarts. */
  uri(path: string): Promise<string>;
  /** The `data` of an axios request with an identity `transformRequest`. */
  uploadBody(path: string): Promise<unknown>;
}

/** A file that the user chose. Nothing is copied until `copyTo`. */
export interface PickedFile {
  name: string;
  /** As the source reports it, if it does; trust only the size of the copy. */
  size: number | null;
  /** Rejects with `device.unreadable` or `device.full`. */
  copyTo(path: string): Promise<void>;
}

export interface OutgoingFile {
  path: string;
  /** The name that the user sees, with its extension. */
  name: string;
  mime: string;
}

export type Outcome = 'done' | 'cancelled';

export interface FileDialogs {
  /** Images and PDFs; none when cancelled. The system may let other kinds through. */
  pickScans(): Promise<PickedFile[]>;
  /** One file of any kind, such as a backup; null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies the file to a place that the user chooses. It stays at `path` for the caller to remove. */
  save(file: OutgoingFile): Promise<Outcome>;
  /** Offers the file to other apps. It stays at `path`, where they may still be reading it. */
  share(file: OutgoingFile): Promise<Outcome>;
  /** `copied` where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<Outcome | 'copied'>;
}

export type Capture =
  | {
      status: 'taken';
      photo: PickedFile;
      /** The system's camera has already asked "use or retake". */
      confirmed: boolean;
    }
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface Camera {
  /** Asks for permission when it has not been asked yet. */
  capture(): Promise<Capture>;
}

/** Both calls reject for an image that this device cannot decode. */
export interface Images {
  /** In pixels, once turned upright. */
  measure(path: string): Promise<Size>;
  /** Writes a JPEG that shows upright, scaled down to `maxPixels` when it has more. */
  toJpeg(from: string, to: string, maxPixels: number): Promise<void>;
}

export interface PrintJob {
  /** Of a PDF file with upright pages. */
  path: string;
  title: string;
}

export interface Printer {
  /** Opens the system's print dialog. Rejects with `device.cannotPrint`. */
  print(job: PrintJob): Promise<void>;
}

export type FontWeight = 'regular' | 'bold';

export interface Fonts {
  /** The TrueType file of Noto Sans JP, 5.5 MB. */
  read(weight: FontWeight): Promise<Uint8Array>;
}

/** Holds the sign-in token. On iOS it outlives an uninstall. */
export interface Keychain {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Whether the device is on a network; nothing outside is probed. */
export interface Network {
  isConnected(): Promise<boolean>;
  /** The listener may be told a state that it already knows. Returns the way to stop. */
  subscribe(listener: (connected: boolean) => void): () => void;
}

export interface SystemSettings {
  /** False in a browser, where a page cannot open its own permissions. */
  canOpen: boolean;
  open(): Promise<void>;
}

export interface Device {
  files: Files;
  fileDialogs: FileDialogs;
  camera: Camera;
  images: Images;
  printer: Printer;
  fonts: Fonts;
  keychain: Keychain;
  network: Network;
  settings: SystemSettings;
}

export interface Focus {
  /** Takes the focus from what has it. The result gives it back, unless something else has taken it. */
  setAside(): () => void;
  /** Android's Back, until the result is called. The latest caller alone hears it. */
  onBack(action: () => void): () => void;
}
