import Users from 'lucide-react-native/icons/users';
import { findLinkedRoute } from './deepLinks';
import { createRouteRegistry, hasRoute } from './registry';
import type { AreaRoutes } from './types';

const component = () => null;
const getText = () => 'Equipo';
const area: AreaRoutes = {
  screens: {
    Chat: { component, path: 'chat/:conversationId' },
    Team: { component, path: 'team', role: 'owner' },
  },
  signedOutScreens: { Join: { component, path: 'join' } },
  moreEntries: [
    {
      route: 'Team',
      section: 'business',
      icon: Users,
      getTitle: getText,
      getSubtitle: getText,
      role: 'owner',
    },
  ],
};

it("hides an owner's screens and entries from an agent", () => {
  const registry = createRouteRegistry([area], 'agent');

  expect(hasRoute(registry, 'Team')).toBe(false);
  expect(registry.moreEntries).toEqual([]);
});

it('registers only signed-out screens without a session', () => {
  const { screens } = createRouteRegistry([area], null);

  expect(screens.map(([name]) => name)).toEqual(['Join']);
});

it('resolves a deep link to its screen and params', () => {
  const route = findLinkedRoute(
    createRouteRegistry([area], 'agent'),
    'alaorden://chat/7?messageId=9',
  );

  expect(route).toEqual({ name: 'Chat', params: { conversationId: '7', messageId: '9' } });
});

it.each([
  'alaorden://team',
  'alaorden://Team',
  'alaorden://chat/%E0%A4%A',
  'https://example.com/chat/7',
])('ignores the link %s for an agent', url => {
  expect(findLinkedRoute(createRouteRegistry([area], 'agent'), url)).toBeUndefined();
});
