import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  LargeHeader,
  NoResults,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from '@/design';
import { formatIsoDate, useNow, useTimeZone } from '@/format';
import { useAppNavigation, useHasRoute } from '@/navigation';
import { ActiveFilterChips } from '@/pipeline/ActiveFilterChips';
import { Board } from '@/pipeline/board/Board';
import { buildFilterQuery, hasFilters, NO_FILTERS } from '@/pipeline/boardFilters';
import { BoardFilterSheet } from '@/pipeline/BoardFilterSheet';
import { ForecastCard } from '@/pipeline/ForecastCard';
import { useForecast, useStages } from '@/pipeline/queries';

export function PipelineScreen() {
  const { t } = useTranslation('pipeline');
  const navigation = useAppNavigation();
  const canEditStages = useHasRoute('Stages');
  const timeZone = useTimeZone();
  const today = formatIsoDate(useNow(), timeZone);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterQuery = buildFilterQuery(filters, today, timeZone);
  const stagesQuery = useStages();
  const forecastQuery = useForecast(filterQuery);
  const openDealForm = () => navigation.navigate('DealForm');

  const actions = (
    <>
      <IconButton
        variant="raised"
        icon={ListFilter}
        color={hasFilters(filters) ? 'accent' : 'text'}
        label={t('filters.title')}
        onPress={() => setIsFilterSheetOpen(true)}
      />
      {canEditStages && (
        <IconButton
          variant="raised"
          icon={Settings2}
          label={t('stages.title')}
          onPress={() => navigation.navigate('Stages')}
        />
      )}
      <IconButton variant="raised" icon={Plus} label={t('newDeal')} onPress={openDealForm} />
    </>
  );
  const skeleton = <PanelSkeleton heights={[180, 20, 104, 104]} />;
  const emptyBoard = hasFilters(filters) ? (
    <NoResults onClear={() => setFilters(NO_FILTERS)} />
  ) : (
    <ScrollContent onRefresh={forecastQuery.refetch}>
      <EmptyState
        icon={SquareKanban}
        title={t('board.emptyTitle')}
        message={t('board.emptyMessage')}
        action={{ label: t('deal.create'), icon: Plus, onPress: openDealForm }}
      />
    </ScrollContent>
  );

  return (
    <Screen header={<LargeHeader title={t('title')} actions={actions} />}>
      {hasFilters(filters) && <ActiveFilterChips filters={filters} onChange={setFilters} />}
      <QueryView
        query={forecastQuery}
        skeleton={skeleton}
        isEmpty={forecast => forecast.stageTotals.length === 0}
        empty={emptyBoard}
      >
        {forecast => (
          <>
            <ForecastCard forecast={forecast} />
            <QueryView query={stagesQuery} skeleton={skeleton}>
              {stages => (
                <Board
                  stages={stages}
                  forecast={forecast}
                  filterQuery={filterQuery}
                  today={today}
                />
              )}
            </QueryView>
          </>
        )}
      </QueryView>
      <BoardFilterSheet
        isOpen={isFilterSheetOpen}
        filters={filters}
        onChange={setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
