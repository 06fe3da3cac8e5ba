// The type checker resolves imports to the phone's modules, so these types are
// what keeps each `.web.ts` twin interchangeable with them.

export type TokenStorage = {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
};

export type FileKind = 'resume' | 'sheet' | 'zip' | 'image' | 'any';

/** `Handle` is a path or content address on phones, and a `File` in browsers. */
export type PickedFile<Handle = string> = {
  name: string;
  /** In bytes; 0 when the file's provider does not say. */
  size: number;
  mime: string;
  handle: Handle;
};

/** Resolves with no files when the user cancels. */
export type PickFiles<Handle> = (options: {
  kinds: FileKind[];
  multiple?: boolean;
}) => Promise<PickedFile<Handle>[]>;

/** `body` is the parsed JSON, or the text when the answer is not JSON. */
export type TransferAnswer = { status: number; body: unknown };

/** Resolves with any answer; rejects when the network fails, stalls or is aborted. */
export type UploadFile<Handle> = (upload: {
  url: string;
  headers: Record<string, string>;
  file: PickedFile<Handle>;
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}) => Promise<TransferAnswer>;

export type RemoteFile = {
  url: string;
  headers: Record<string, string>;
  name: string;
  mime: string;
};

/** Rejects with `DownloadRefusedError` unless the server answers 200. */
export type HandOverFile = (file: RemoteFile) => Promise<void>;

export type ClearDownloads = () => Promise<void>;

export type CopyText = (text: string) => Promise<void>;

export type ShareText = (
  text: string,
) => Promise<'shared' | 'copied' | 'dismissed'>;

/** Browser tabs share one storage, so each running copy of the app keeps its data in a slot of its own. */
export type StorageSlots = {
  claim(account: string): Promise<{ name: string; release(): void }>;
  /** Runs `work` unless a running copy holds the slot. */
  whileAbandoned(
    account: string,
    slot: string,
    work: () => Promise<void>,
  ): Promise<void>;
};

/** The server from the `API_URL` build setting, and whether Sign-in lets the user name another. */
export type ServerAddress = { builtIn: string; changeable: boolean };

/** Something to tell the user outside the app. `path` is the address that a tap opens. */
export type Notice = { id: string; title: string; body: string; path: string };
export type Reminder = Notice & { at: number };

export type NoticePermission = 'granted' | 'denied' | 'unasked';

export type Notifier = {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<void>;
  /** Absent where an app cannot open the system's settings. */
  openSettings?(): Promise<void>;
  show(notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Replaces the reminders that were set before. */
  setReminders(reminders: Reminder[]): Promise<void>;
  setBadge(count: number): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that stops. */
  onTap(open: (path: string) => void): () => void;
};

/** Runs `check` now and then while the app is not in front. */
export type ScheduleChecks = (check: () => Promise<void>) => void;

/** Starts the app again at its first screen. */
export type RestartApp = (remount: () => void) => void;
