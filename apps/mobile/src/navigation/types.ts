import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { AssistantParamList } from '@/screens/assistant/routes';
import type { AuthParamList } from '@/screens/auth/routes';
import type { BotsParamList } from '@/screens/bots/routes';
import type { CalendarParamList } from '@/screens/calendar/routes';
import type { CallsParamList } from '@/screens/calls/routes';
import type { CampaignsParamList } from '@/screens/campaigns/routes';
import type { ChannelsParamList } from '@/screens/channels/routes';
import type { ChatParamList } from '@/screens/chat/routes';
import type { CompanyParamList } from '@/screens/company/routes';
import type { ContactsParamList } from '@/screens/contacts/routes';
import type { EmailParamList } from '@/screens/email/routes';
import type { InboxParamList } from '@/screens/inbox/routes';
import type { PipelineParamList } from '@/screens/pipeline/routes';
import type { SettingsParamList } from '@/screens/settings/routes';
import type { TeamParamList } from '@/screens/team/routes';

export type TabParamList = {
  Inbox: undefined;
  Contacts: undefined;
  Pipeline: undefined;
  Calendar: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  InboxParamList &
  ChatParamList &
  EmailParamList &
  ContactsParamList &
  PipelineParamList &
  CalendarParamList &
  AssistantParamList &
  BotsParamList &
  CampaignsParamList &
  CallsParamList &
  ChannelsParamList &
  TeamParamList &
  CompanyParamList &
  SettingsParamList;

export type RouteName = keyof RootStackParamList;
export type TabName = keyof TabParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;
export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Routes that can be opened without params. */
export type PlainRouteName = {
  [Name in RouteName]: undefined extends RootStackParamList[Name] ? Name : never;
}[RouteName];

export interface ScreenDefinition<Props = NativeStackScreenProps<ParamListBase>> {
  component: ComponentType<Props>;
  /** Deep link path under alaorden://, such as `chat/:conversationId`. */
  path?: string;
  /** Registers the screen for this role only. */
  role?: 'owner';
  options?: NativeStackNavigationOptions;
}

export type ScreenDefinitions = { [Name in RouteName]?: ScreenDefinition<ScreenProps<Name>> };

export interface TabDefinition {
  name: TabName;
  component: ComponentType;
  icon: LucideIcon;
  getLabel: () => string;
  /** Hook that returns the unread count on the tab's badge; 0 hides the badge. */
  useBadgeCount?: () => number;
}

export interface MoreEntry {
  route: PlainRouteName;
  section: 'automation' | 'business' | 'account';
  icon: LucideIcon;
  getTitle: () => string;
  getSubtitle: () => string;
  /** Shows the entry to this role only. */
  role?: 'owner';
}

/** Everything that one area adds to the app. */
export interface AreaRoutes {
  screens?: ScreenDefinitions;
  signedOutScreens?: ScreenDefinitions;
  tab?: TabDefinition;
  moreEntries?: MoreEntry[];
  /** Components without UI that stay mounted while a member is signed in. */
  services?: ComponentType[];
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
