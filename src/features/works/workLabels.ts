import type { Disposition, WorkStatus } from '@/core/records/work';
import type { WorkNoteKind } from '@/core/records/workNote';
import type { Tone } from '@/core/theme';

export const STATUS_LABELS: Record<WorkStatus, string> = {
  planned: 'Planned',
  in_progress: 'In progress',
  finished: 'Finished',
  collected: 'Collected',
};

export const STATUS_TONES: Record<WorkStatus, Tone> = {
  planned: 'neutral',
  in_progress: 'warning',
  finished: 'success',
  collected: 'primary',
};

export const DISPOSITION_LABELS: Record<Disposition, string> = {
  none: 'Not set',
  kept: 'Kept',
  gifted: 'Gifted',
  sold: 'Sold',
};

export const NOTE_KIND_LABELS: Record<WorkNoteKind, string> = {
  reflection: 'Reflection',
  improvement: 'Improvement',
};
