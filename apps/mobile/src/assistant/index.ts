export { ActivityPanel } from './ActivityPanel';
export { ProductImportReportView } from './ProductImportReportView';
export * from './queries';
export * from './schemas';
export { SuggestionPanel } from './SuggestionPanel';
export { AssistantBubble, CustomerBubble } from './TestChatBubbles';
export { TrainingList } from './TrainingList';
export { useTestChat } from './useTestChat';
