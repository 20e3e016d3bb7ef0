import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { QueryPlaceholder, radius, Skeleton, SkeletonGroup, spacing } from '@/design';

/** The loading, offline or error state of a section whose data has not arrived. */
export function SectionPlaceholder({ query }: { query: UseQueryResult }) {
  const skeleton = (
    <SkeletonGroup style={styles.fields}>
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} height={56} borderRadius={radius.control} />
      ))}
    </SkeletonGroup>
  );
  return <QueryPlaceholder query={query} skeleton={skeleton} />;
}

const styles = StyleSheet.create({ fields: { padding: 0, gap: spacing.xl } });
