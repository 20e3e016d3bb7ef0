import { StyleSheet } from 'react-native';

import { radius, Skeleton, SkeletonGroup, spacing } from '@/design';

const BUBBLES = [
  { width: '62%', height: 56, side: 'left' },
  { width: '74%', height: 84, side: 'right' },
  { width: '46%', height: 44, side: 'left' },
  { width: '68%', height: 62, side: 'left' },
  { width: '56%', height: 48, side: 'right' },
] as const;

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLES.map(({ side, ...size }, index) => (
        <Skeleton key={index} {...size} borderRadius={radius.bubble} style={styles[side]} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.md, gap: spacing.sm },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
});
