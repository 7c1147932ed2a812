import { ActivityIndex } from './ActivityIndex';
import {
  createHistory,
  getRecordMonth,
  historySchema,
  listHistoryRecords,
  MonthlyHistory,
  type History,
  type HistoryRecord,
} from './MonthlyHistory';
import type { VersionedStorage } from './VersionedStorage';

/** History has one key per month, because Android cannot read a value over about 2 MB. */
const MONTH_KEY_PREFIX = 'history/';

export interface HistoryLoadStatus {
  isComplete: boolean;
  /** The active epoch days of the months that are still loading. */
  unloadedActiveDays: number[];
}

/** Loads and stores history, ordering its writes so that the process can be killed between any two. */
export class HistoryRepository {
  private readonly monthlyHistory = new MonthlyHistory();
  private readonly activityIndex: ActivityIndex;
  /** Records that have left their month. Each stays in storage until its new version, if any, is stored. */
  private readonly supersededRecords = new Set<HistoryRecord>();
  private history = createHistory([]);
  private status: HistoryLoadStatus = { isComplete: false, unloadedActiveDays: [] };
  private pendingChangeCount = 0;
  private isClosed = false;

  /** Resolves when every month that the activity index does not cover is loaded. */
  readonly initialLoad: Promise<unknown>;
  readonly fullLoad: Promise<void>;

  constructor(
    private readonly storage: VersionedStorage,
    private readonly onChange: (history: History, status: HistoryLoadStatus) => void,
  ) {
    this.activityIndex = new ActivityIndex(storage);
    const initialLoad = this.loadUnindexedMonths();
    this.initialLoad = initialLoad;
    this.fullLoad = initialLoad.then((remainingMonths) => this.loadRemainingMonths(remainingMonths));
  }

  findRecord(id: string): HistoryRecord | undefined {
    return this.monthlyHistory.findRecord(id);
  }

  /** Removes `removedIds` and upserts `records` at once, and resolves when both changes are stored. */
  async saveRecords(records: readonly HistoryRecord[], removedIds: readonly string[] = []): Promise<void> {
    this.pendingChangeCount += 1;
    for (const record of this.monthlyHistory.removeRecords(removedIds)) this.supersededRecords.add(record);
    this.upsertRecords(records);
    this.publishHistory();
    // A write replaces a whole month, so it must not precede the read of that month.
    if (!this.status.isComplete) await this.fullLoad;

    const supersededRecords = [...this.supersededRecords];
    const replacements = supersededRecords.flatMap(({ id }) => this.findRecord(id) ?? []);
    const changedMonths = [...records, ...replacements, ...supersededRecords].map(getRecordMonth);
    if (this.activityIndex.coversAnyMonth(changedMonths, this.history.sessions))
      await this.activityIndex.removeIndex();
    await this.writeMonthsOfRecords([...records, ...replacements]);
    if (supersededRecords.length > 0) {
      for (const record of supersededRecords) this.supersededRecords.delete(record);
      await this.writeMonthsOfRecords(supersededRecords);
    }
    this.pendingChangeCount -= 1;
    this.rebuildIndexWhenIdle();
  }

  /** Stops publishing and writing, so that a load in progress cannot restore erased data. */
  closeRepository(): void {
    this.isClosed = true;
  }

  /** Returns the stored months that remain to be loaded. */
  private async loadUnindexedMonths(): Promise<string[]> {
    const [keys, index] = await Promise.all([
      this.storage.listKeys(MONTH_KEY_PREFIX),
      this.activityIndex.readIndex(),
    ]);
    const months = keys.map((key) => key.slice(MONTH_KEY_PREFIX.length)).sort();
    const indexedMonths = months.filter((month) => month in index);
    await Promise.all(months.filter((month) => !(month in index)).map((month) => this.loadMonth(month)));
    this.status = { isComplete: false, unloadedActiveDays: indexedMonths.flatMap((month) => index[month]) };
    this.publishHistory();
    return indexedMonths;
  }

  private async loadRemainingMonths(months: readonly string[]): Promise<void> {
    // Sequential reads let the app render and handle touches between months.
    for (const month of months) await this.loadMonth(month);
    this.status = { isComplete: true, unloadedActiveDays: [] };
    this.publishHistory();
    // An empty change completes a move that a previous process left unfinished.
    if (this.supersededRecords.size > 0) void this.saveRecords([]);
    this.rebuildIndexWhenIdle();
  }

  private async loadMonth(month: string): Promise<void> {
    if (this.isClosed) return;
    const storedHistory = await this.storage.readValue(MONTH_KEY_PREFIX + month, historySchema);
    if (!storedHistory) return;
    const newestRecordsById = new Map<string, HistoryRecord>();
    for (const record of listHistoryRecords(storedHistory)) {
      const knownRecord = newestRecordsById.get(record.id) ?? this.findRecord(record.id);
      if (knownRecord && knownRecord.updatedAt >= record.updatedAt) this.supersededRecords.add(record);
      else newestRecordsById.set(record.id, record);
    }
    this.upsertRecords([...newestRecordsById.values()]);
  }

  private upsertRecords(records: readonly HistoryRecord[]): void {
    for (const movedRecord of this.monthlyHistory.upsertRecords(records))
      this.supersededRecords.add(movedRecord);
  }

  private publishHistory(): void {
    this.history = this.monthlyHistory.getHistory();
    if (!this.isClosed) this.onChange(this.history, this.status);
  }

  private async writeMonthsOfRecords(records: readonly HistoryRecord[]): Promise<void> {
    const months = [...new Set(records.map(getRecordMonth))];
    if (!this.isClosed) await Promise.all(months.map((month) => this.writeMonth(month)));
  }

  private writeMonth(month: string): Promise<void> {
    const currentRecords = listHistoryRecords(this.monthlyHistory.getMonthHistory(month));
    const retainedRecords = [...this.supersededRecords].filter((record) => getRecordMonth(record) === month);
    return this.storage.writeValue(
      MONTH_KEY_PREFIX + month,
      createHistory([...currentRecords, ...retainedRecords]),
    );
  }

  private rebuildIndexWhenIdle(): void {
    if (this.pendingChangeCount === 0 && !this.isClosed)
      this.activityIndex.rebuildIndex(this.history.sessions);
  }
}
