import { CommonActions } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Column,
  LargeHeader,
  ListPanel,
  ListRow,
  Panel,
  Row,
  Screen,
  ScrollContent,
  SectionLabel,
  Text,
} from '@/design';
import { useAppNavigation, useRouteRegistry, type MoreEntry } from '@/navigation';
import { SignOutButton } from '@/settings';
import { useSession } from '@/state';

const SECTIONS: MoreEntry['section'][] = ['automation', 'business', 'account'];

export function MoreScreen() {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  const { moreEntries } = useRouteRegistry();
  const groups = SECTIONS.map(section => ({
    section,
    entries: moreEntries.filter(entry => entry.section === section),
  })).filter(group => group.entries.length > 0);

  return (
    <Screen header={<LargeHeader title={t('title')} />}>
      <ScrollContent>
        <AccountPanel />
        {groups.map(({ section, entries }) => (
          <Fragment key={section}>
            <SectionLabel>{t(`sections.${section}`)}</SectionLabel>
            <ListPanel>
              {entries.map(entry => (
                <ListRow
                  key={entry.route}
                  icon={entry.icon}
                  title={entry.getTitle()}
                  subtitle={entry.getSubtitle()}
                  onPress={() => navigation.dispatch(CommonActions.navigate(entry.route))}
                />
              ))}
            </ListPanel>
          </Fragment>
        ))}
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}

function AccountPanel() {
  const { t } = useTranslation('team');
  const { member, workspace } = useSession();
  return (
    <Panel>
      <Row gap="md">
        <Avatar name={member.displayName} />
        <Column fill gap="none">
          <Text variant="rowTitle" weight="bold" numberOfLines={2}>
            {workspace.name}
          </Text>
          <Text color="textMuted" numberOfLines={2}>
            {member.displayName} · {t(`roles.${member.role}`)}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}
