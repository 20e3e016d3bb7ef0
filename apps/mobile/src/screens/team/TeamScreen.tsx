import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useUpdateWorkspace } from '@/company';
import {
  Banner,
  Button,
  InlineError,
  ListSkeleton,
  Panel,
  QueryView,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
  SwitchField,
} from '@/design';
import { useErrorToast } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { useMembers, useSession } from '@/state';
import { InvitationList, MemberList, useInvitations } from '@/team';

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation('team');
  const membersQuery = useMembers();
  const invitationsQuery = useInvitations();
  const invitations = invitationsQuery.data ?? [];

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={
        <Button
          icon={UserPlus}
          label={t('invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {members => (
          <ScrollContent
            onRefresh={() => Promise.all([membersQuery.refetch(), invitationsQuery.refetch()])}
          >
            <SectionLabel>{t('members.count', { count: members.length })}</SectionLabel>
            <MemberList members={members} />
            {members.length === 1 && invitationsQuery.data?.length === 0 && (
              <Banner icon={Users} message={t('members.alone')} />
            )}
            {invitationsQuery.isError && (
              <InlineError
                message={t('invitation.loadFailed')}
                onRetry={() => void invitationsQuery.refetch()}
              />
            )}
            {invitations.length > 0 && (
              <>
                <SectionLabel>{t('invitation.pending')}</SectionLabel>
                <InvitationList invitations={invitations} />
              </>
            )}
            <SectionLabel>{t('visibility.title')}</SectionLabel>
            <AgentVisibilityPanel />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function AgentVisibilityPanel() {
  const { t } = useTranslation('team');
  const showError = useErrorToast();
  const { workspace } = useSession();
  const { mutate, isPending, variables } = useUpdateWorkspace();

  return (
    <Panel>
      <SwitchField
        label={t('visibility.label')}
        hint={t('visibility.hint')}
        value={isPending ? Boolean(variables.restrictAgents) : workspace.restrictAgents}
        disabled={isPending}
        onChange={restrictAgents => mutate({ restrictAgents }, { onError: showError })}
      />
    </Panel>
  );
}
