import type { Repair, RepairStatus } from '@hongdee/contract/schemas/repair';

const STATUS_SEQUENCE: RepairStatus[] = ['submitted', 'acknowledged', 'in_progress', 'done'];

export interface TimelineStep {
  status: RepairStatus;
  /** Null for a status that the repair has not reached. */
  at: string | null;
  notes: Repair['notes'];
}

export function isOpenRepair({ status }: Repair): boolean {
  return status !== 'done' && status !== 'cancelled';
}

/**
 * Lists the statuses that `repair` has had, each with the notes written during it, and then those that
 * remain. A status that the landlord skipped is omitted.
 */
export function buildTimeline(repair: Repair): TimelineStep[] {
  const reachedSteps = repair.statusHistory.map(({ status, at }): TimelineStep => ({
    status,
    at,
    notes: [],
  }));
  for (const note of repair.notes) {
    const reachedCount = repair.statusHistory.filter(({ at }) => new Date(at) <= new Date(note.at)).length;
    reachedSteps[Math.max(reachedCount - 1, 0)]?.notes.push(note);
  }
  if (!isOpenRepair(repair)) return reachedSteps;

  const remainingStatuses = STATUS_SEQUENCE.slice(STATUS_SEQUENCE.indexOf(repair.status) + 1);
  return [...reachedSteps, ...remainingStatuses.map((status) => ({ status, at: null, notes: [] }))];
}

/** Adds `preset` as a new last line, unless `description` contains it. */
export function appendPreset(description: string, preset: string): string {
  return description.includes(preset) ? description : `${description.trim()}\n${preset}`.trim();
}
