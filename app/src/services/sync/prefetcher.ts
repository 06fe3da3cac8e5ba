import { ApiError, maxPageSize, packWords } from '@deskhand/core';
import { toCachedEmails } from '../../api/toCachedEmails';
import {
  recordPrefetched,
  resumeFetched,
  type CacheState,
  type Viewed,
} from '../../redux/slice/cacheSlice';
import type { AppStore } from '../../redux/store';
import { getRecordRoute } from '../../api/getRecordRoute';
import { InterruptibleTimer } from './interruptibleTimer';
import type { Clock } from './clock';
import type { Reader } from './reader';

type ResumeKey = { candidateId: string; fileId: string };

// Leaves most of the rate limit to user-initiated requests.
const prefetchIntervalMs = 1_000;
const retryDelayMs = 10_000;
const maxThreadsPerRecord = 5;
// In characters: about six pages.
const maxResumeLength = 20_000;

function findUncachedResume(cache: CacheState): ResumeKey | undefined {
  for (const candidateId of cache.viewed) {
    const fileId = cache.candidate[candidateId]?.resumeFileId;
    if (
      fileId &&
      cache.file[fileId]?.parsed &&
      cache.resumes[candidateId]?.fileId !== fileId
    ) {
      return { candidateId, fileId };
    }
  }
  return undefined;
}

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof ApiError && error.status === 404)) {
    throw error;
  }
}

/** Fetches each viewed record's related data once, most recent first. The change feed then keeps it current. */
export class Prefetcher {
  private stopped = false;
  private loop: Promise<void> | undefined;
  private readonly storeChangeTimer: InterruptibleTimer;
  private readonly delayTimer: InterruptibleTimer;

  constructor(
    private readonly reader: Reader,
    private readonly store: AppStore,
    clock: Clock,
  ) {
    this.storeChangeTimer = new InterruptibleTimer(clock);
    this.delayTimer = new InterruptibleTimer(clock);
    store.subscribe(() => this.storeChangeTimer.interrupt());
  }

  /** Waits for the stored resumes, so that none is fetched again. Later calls have no effect. */
  start(): void {
    this.loop ??= this.store.loadResumes().then(() => this.runLoop());
  }

  stop(): void {
    this.stopped = true;
    this.storeChangeTimer.interrupt();
    this.delayTimer.interrupt();
  }

  private async runLoop(): Promise<void> {
    while (!this.stopped) {
      try {
        if (await this.prefetchNextItem()) {
          await this.delayTimer.wait(prefetchIntervalMs);
        } else {
          await this.storeChangeTimer.wait();
        }
      } catch {
        await this.delayTimer.wait(retryDelayMs);
      }
    }
  }

  /** Resolves with false when offline or when nothing is pending. */
  private async prefetchNextItem(): Promise<boolean> {
    const { cache, connection } = this.store.getState();
    if (!connection.online) {
      return false;
    }
    const resume = findUncachedResume(cache);
    if (resume) {
      await this.prefetchResume(resume);
      return true;
    }
    const [record] = cache.prefetchQueue;
    if (record) {
      await this.prefetchRecord(record);
      return true;
    }
    return false;
  }

  private async prefetchResume(resume: ResumeKey): Promise<void> {
    const response = await this.reader
      .call('getFileText', { params: { id: resume.fileId } })
      .catch(ignoreNotFound);
    const text = response?.text?.slice(0, maxResumeLength) ?? '';
    this.store.dispatch(
      resumeFetched({ ...resume, text, packedWords: packWords(text) }),
    );
  }

  private async prefetchRecord(record: Viewed): Promise<void> {
    const { firstCursor } = this.store.getState().cache;
    await this.fetchRelatedData(record).catch(ignoreNotFound);
    // A cache reset during the fetch discards responses, so the record stays queued.
    if (firstCursor === this.store.getState().cache.firstCursor) {
      this.store.dispatch(recordPrefetched(record.id));
    }
  }

  private async fetchRelatedData({ type, id }: Viewed): Promise<unknown> {
    const { call } = this.reader;
    const params = { id };
    const limit = maxPageSize;
    if (type === 'thread') {
      return this.fetchThread(id);
    }
    await call(getRecordRoute('get', type), { params });
    return Promise.all([
      call('listNotes', { query: { recordType: type, recordId: id, limit } }),
      type === 'job'
        ? call('getPipeline', { params })
        : this.fetchLatestThreads(id),
      type === 'candidate' && call('listCandidateApplications', { params }),
      type === 'candidate' && call('listResumes', { params }),
    ]);
  }

  private async fetchLatestThreads(recordId: string): Promise<unknown> {
    const { items } = await this.reader.call('listThreads', {
      query: { recordId },
    });
    return Promise.all(
      items.slice(0, maxThreadsPerRecord).map(({ id }) => this.fetchThread(id)),
    );
  }

  private async fetchThread(id: string): Promise<void> {
    const { call, receive } = this.reader;
    receive(toCachedEmails(await call('getThread', { params: { id } })));
  }
}
