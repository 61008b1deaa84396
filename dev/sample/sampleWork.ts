import type { WorkNoteFields } from '@/core/records/workNote';
import type { Work } from '@/db/schema';

import type { sampleHardware, sampleTimbers } from './sampleMaterials';

export type SampleMaterialUse = { amount: number } & (
  | { timber: keyof typeof sampleTimbers }
  | { hardware: keyof typeof sampleHardware }
  | { freeText: string; unit: string }
);

interface SampleStep {
  title: string;
  description: string;
  daysAgo: number;
  photoNames?: string[];
}

export interface SampleWork
  extends
    Pick<Work, 'title' | 'status' | 'difficulty' | 'hours'>,
    Partial<Pick<Work, 'disposition' | 'salePrice' | 'recipient' | 'notes'>> {
  category: string;
  sizeMm: [length: number, width: number, height: number];
  /** Also gives the start date, unless the work is planned. */
  createdDaysAgo: number;
  finishedDaysAgo?: number;
  /** File names in `./photos`, without the extension. The first is the cover. */
  photoNames?: string[];
  steps?: SampleStep[];
  materialUses?: SampleMaterialUse[];
  workNotes?: (WorkNoteFields & { daysAgo: number })[];
}
