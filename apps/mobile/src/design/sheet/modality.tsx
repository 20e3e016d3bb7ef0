/** Keeps screen readers inside an open sheet. Each platform needs a different view for that. */
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type UpdateOpenCount = (update: (openCount: number) => number) => void;

const OpenCountContext = createContext<UpdateOpenCount | null>(null);

/** Wraps the screens. TalkBack has no modal views, so they are hidden while a sheet is open. */
export function SheetUnderlay({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const isHidden = Platform.OS === 'android' && openCount > 0;
  return (
    <OpenCountContext value={setOpenCount}>
      {/* Without `collapsable`, hiding the view would move the screens to a new native parent. */}
      <View
        testID="sheet-underlay"
        collapsable={false}
        aria-hidden={isHidden}
        style={styles.underlay}
      >
        {children}
      </View>
    </OpenCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useHideUnderlay(): void {
  const updateOpenCount = useContext(OpenCountContext);
  useEffect(() => {
    updateOpenCount?.(openCount => openCount + 1);
    return () => updateOpenCount?.(openCount => openCount - 1);
  }, [updateOpenCount]);
}

/** Wraps a sheet and its backdrop. VoiceOver ignores only the siblings of a modal view. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
