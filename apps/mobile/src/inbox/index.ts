export { ChannelChoice } from './ChannelChoice';
export { ChannelErrorBanners } from './ChannelErrorBanners';
export { ConversationList } from './ConversationList';
export { FilterBar } from './FilterBar';
export { FirstSteps } from './FirstSteps';
export { InboxEmptyState } from './InboxEmptyState';
export { RecipientSearch } from './RecipientSearch';
export { SearchResults } from './SearchResults';
export { useInbox, useUnreadConversationCount } from './useInbox';
