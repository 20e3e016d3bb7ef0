export { botSchema, getBotFormValues } from './botForm';
export { BotPanel } from './BotPanel';
export { ChannelChoices } from './ChannelChoices';
export { useBots, useDeleteBot, useSaveBot } from './queries';
export { StepList } from './StepList';
