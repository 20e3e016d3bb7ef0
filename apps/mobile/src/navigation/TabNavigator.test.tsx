import { screen } from '@testing-library/react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import { renderWithProviders } from '@test/render';
import { TabNavigator } from './TabNavigator';
import type { TabDefinition } from './types';

const EmptyScreen = () => null;

it.each([
  [0, 'Bandeja'],
  [4, 'Bandeja, 4 sin leer'],
])('names a tab whose badge count is %d "%s"', async (count, expectedName) => {
  const tab: TabDefinition = {
    name: 'Inbox',
    component: EmptyScreen,
    icon: Inbox,
    getLabel: () => 'Bandeja',
    useBadgeCount: () => count,
  };

  renderWithProviders(<TabNavigator />, { areas: [{ tab }] });

  expect(await screen.findByRole('tab')).toHaveAccessibleName(expectedName);
});
