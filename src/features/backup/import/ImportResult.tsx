import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { goBack } from '@/components/screen/goBack';
import { Screen } from '@/components/screen/Screen';
import type { RecordCounts } from '@/db/archive';
import { useServices } from '@/services/services';
import { useFormatter } from '@/stores/formatter';

import { IMPORT_DONE_DRAWING } from '../backupDrawings';
import { CountCard, type CountRow } from '../CountCard';
import type { ImportReport } from '../mergeBackup';
import { listPhotoFiles } from '../photoTransfer/listPhotoFiles';
import { listNonEmptyTables, RECORD_NOUNS, sumCounts } from '../recordLabels';
import type { ImportMode } from './importState';

const MESSAGES: Record<ImportMode, string> = {
  merge: 'The file was merged with your records. Nothing was deleted.',
  replace: 'This phone now holds exactly the file’s records.',
};

interface ImportResultProps {
  mode: ImportMode;
  report: ImportReport;
}

export function ImportResult({ mode, report }: ImportResultProps): ReactNode {
  const { formatCount } = useFormatter();
  const services = useServices();
  const missingPhotoCount = useMemo(() => listPhotoFiles(services, 'missing').length, [services]);
  const hasMissingPhotos = missingPhotoCount > 0;

  function toCountRow(label: string, counts: RecordCounts): CountRow {
    const details = listNonEmptyTables(counts).map((tableName) => {
      const { singular, plural } = RECORD_NOUNS[tableName];
      // No-break spaces keep each count on one line with its noun.
      return formatCount(counts[tableName], singular, plural).replaceAll(' ', '\u00a0');
    });
    return { label, count: sumCounts(counts), detail: details.join(', ') };
  }

  const rows = [toCountRow('Added', report.added)];
  if (mode === 'merge') {
    rows.push(toCountRow('Updated', report.updated), toCountRow('Left alone', report.unchanged));
  }

  return (
    <Screen
      kind="detail"
      title="Import"
      isScrollable
      footer={
        <>
          {hasMissingPhotos && (
            <Button label="Restore photos" onPress={() => router.replace('/restore-photos')} />
          )}
          <Button variant={hasMissingPhotos ? 'secondary' : 'main'} label="Done" onPress={goBack} />
        </>
      }
    >
      <EmptyState
        isCompact
        drawing={IMPORT_DONE_DRAWING}
        title="Import complete"
        message={MESSAGES[mode]}
      />
      <CountCard rows={rows} />
      {hasMissingPhotos && (
        <Notice
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} on this phone`}
          message="Backups don’t hold photos. If you copied yours to a folder, you can restore them now."
        />
      )}
    </Screen>
  );
}
