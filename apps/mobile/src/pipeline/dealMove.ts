import type { InfiniteData } from '@tanstack/react-query';
import type { Deal, DealPage, Forecast } from '@/api/generated';

/** Returns the pages of the column `columnStageId` after `deal` moves to `targetStageId`. */
export function moveDealInColumn(
  column: InfiniteData<DealPage>,
  columnStageId: string,
  deal: Deal,
  targetStageId: string,
): InfiniteData<DealPage> {
  const pages = column.pages.map((page, index) => {
    const items = page.items.filter(item => item.id !== deal.id);
    const isDestination = index === 0 && columnStageId === targetStageId;
    return {
      ...page,
      items: isDestination ? [{ ...deal, stageId: targetStageId }, ...items] : items,
    };
  });
  return { ...column, pages };
}

export function getStageTotal(forecast: Forecast | undefined, stageId: string) {
  const total = forecast?.stageTotals.find(item => item.stageId === stageId);
  return total ?? { stageId, dealCount: 0, totalCOP: 0 };
}

/** Updates the column totals. The weighted amounts stay until the server recomputes them. */
export function moveDealInTotals(forecast: Forecast, deal: Deal, targetStageId: string): Forecast {
  const source = getStageTotal(forecast, deal.stageId);
  const target = getStageTotal(forecast, targetStageId);
  return {
    ...forecast,
    stageTotals: [
      ...forecast.stageTotals.filter(total => total !== source && total !== target),
      { ...source, dealCount: source.dealCount - 1, totalCOP: source.totalCOP - deal.amountCOP },
      { ...target, dealCount: target.dealCount + 1, totalCOP: target.totalCOP + deal.amountCOP },
    ],
  };
}
