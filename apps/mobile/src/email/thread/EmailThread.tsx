import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Message } from '@/api/generated';
import { ListPanel, SCREEN_MARGIN, spacing, useRefreshControl } from '@/design';
import { useOutboxItems } from '@/outbox';

import { UnsentEmail } from '../UnsentEmail';
import { CollapsedEmail } from './CollapsedEmail';
import { ExpandedEmail } from './ExpandedEmail';
import { groupThread, isEmail, type ThreadSection } from './groupThread';
import { InternalEntry } from './InternalEntry';

/** An entry that starts within this distance of the top is visible without scrolling. */
const VISIBLE_OFFSET = 320;

interface EmailThreadProps {
  conversationId: string;
  /** Newest first. */
  messages: readonly Message[];
  /** The email that a notification or a search result opened. */
  targetMessageId?: string;
  header: ReactNode;
  onRefresh: () => unknown;
}

export function EmailThread(props: EmailThreadProps) {
  const { conversationId, messages, targetMessageId, header, onRefresh } = props;
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const revealedKeysRef = useRef(new Set<string>());
  const unsentItems = useOutboxItems(conversationId).filter(
    item => !messages.some(({ clientId }) => clientId === item.clientId),
  );
  const latestEmail = messages.find(isEmail);
  const [focusedId] = useState(targetMessageId ?? latestEmail?.id);
  const [expandedIds, setExpandedIds] = useState(focusedId ? [focusedId] : []);
  const sections = groupThread(
    [...messages].reverse(),
    message => message === latestEmail || expandedIds.includes(message.id),
  );

  /** Scrolls to an entry the first time that it is laid out. */
  function revealEntry(key: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!revealedKeysRef.current.has(key) && layout.y > VISIBLE_OFFSET) {
      scrollRef.current?.scrollTo({ y: layout.y - spacing.xxxl, animated: false });
    }
    revealedKeysRef.current.add(key);
  }

  function renderSection(section: ThreadSection) {
    if (section.type === 'collapsed') {
      return (
        <ListPanel>
          {section.messages.map(message => (
            <CollapsedEmail
              key={message.id}
              message={message}
              onExpand={() => setExpandedIds([...expandedIds, message.id])}
            />
          ))}
        </ListPanel>
      );
    }
    const { message } = section;
    if (section.type === 'internal') {
      return <InternalEntry message={message} />;
    }
    const collapse = () => setExpandedIds(expandedIds.filter(id => id !== message.id));
    return (
      <ExpandedEmail
        message={message}
        onCollapse={message === latestEmail ? undefined : collapse}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {header}
      {sections.map(section => (
        <View
          key={section.key}
          onLayout={
            section.key === focusedId ? event => revealEntry(section.key, event) : undefined
          }
        >
          {renderSection(section)}
        </View>
      ))}
      {unsentItems.map(item => (
        <View key={item.clientId} onLayout={event => revealEntry(item.clientId, event)}>
          <UnsentEmail item={item} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    gap: spacing.md,
  },
});
