import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { showOptionMenu } from '@/components/overlay/showOptionMenu';
import { Screen } from '@/components/screen/Screen';
import { toOptions } from '@/components/SegmentedControl';
import { useSearch } from '@/components/useSearch';
import { getWorkSearchText, listWorkSummaries, type WorkSummary } from '@/db/workSummaries';
import { chooseBackupFile } from '@/features/backup/import/importState';
import { useServices } from '@/services/services';
import { useDatabaseQuery } from '@/stores/database';

import { WORKBENCH_DRAWING } from '../workDrawings';
import { filterWorks, type WorkSort } from './filterWorks';
import { WorkCard } from './WorkCard';
import { WorkFilterBar } from './WorkFilterBar';
import { clearWorkFilters, useWorkListState } from './workListState';

const SORT_OPTIONS = toOptions<WorkSort>({ updated: 'Recently updated', started: 'Start date' });

function renderWork({ item }: { item: WorkSummary }): ReactElement {
  return <WorkCard work={item} />;
}

export function WorksScreen(): ReactNode {
  const { fileExchange } = useServices();
  const { query, status, categoryId, sort } = useWorkListState();
  const works = useDatabaseQuery(listWorkSummaries);
  const filteredWorks = useMemo(
    () => filterWorks(works, { status, categoryId, sort }),
    [works, status, categoryId, sort],
  );
  const visibleWorks = useSearch(filteredWorks, getWorkSearchText, query);
  const hasWorks = works.length > 0;

  function openSortMenu(): void {
    showOptionMenu('Sort by', SORT_OPTIONS, sort, (value) =>
      useWorkListState.setState({ sort: value }),
    );
  }

  return (
    <Screen
      kind="tab"
      title="Works"
      actions={
        hasWorks && <IconButton label="Sort works" icon={ArrowUpDown} onPress={openSortMenu} />
      }
      toolbar={hasWorks && <WorkFilterBar />}
      footer={
        <Button label="Add work" icon={Plus} onPress={() => router.navigate('/work-editor')} />
      }
    >
      {hasWorks ? (
        <List
          data={visibleWorks}
          renderItem={renderWork}
          scrollResetKey={`${query}|${status}|${categoryId}|${sort}`}
          emptyState={<NoMatchesState onClear={clearWorkFilters} />}
        />
      ) : (
        <EmptyState
          drawing={WORKBENCH_DRAWING}
          title="No works yet"
          message="Add the piece on your bench, or one you finished years ago."
        >
          <Button
            variant="plain"
            icon={FileDown}
            label="Import a backup"
            onPress={() => chooseBackupFile(fileExchange)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
