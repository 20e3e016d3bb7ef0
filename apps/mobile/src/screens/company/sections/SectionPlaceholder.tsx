import type { UseQueryResult } from '@tanstack/react-query';
import { Column, QueryPlaceholder, radius, Skeleton, SkeletonGroup } from '@/design';

/** The loading, offline or error state of a section whose data has not arrived. */
export function SectionPlaceholder({ query }: { query: UseQueryResult }) {
  const skeleton = (
    <SkeletonGroup>
      <Column gap="xl">
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} height={56} borderRadius={radius.control} />
        ))}
      </Column>
    </SkeletonGroup>
  );
  return <QueryPlaceholder query={query} skeleton={skeleton} />;
}
