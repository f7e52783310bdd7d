import { Anchor, Badge, Button, Card, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { UserPlus } from 'lucide-react';
import { Link } from 'react-router';
import { fetchTeam } from '../../../../src/api/team';
import { formatCount } from '../../../../src/utils/plural';
import { apiClient } from '../../apiClient';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/useSession';
import { InviteModal } from './InviteModal';
import { MemberMenu } from './MemberMenu';
import { MEMBERS_QUERY_KEY } from './useTeamMutation';

const STATUS_BADGES = {
  locked: { label: 'Locked', color: 'warning' },
  invited: { label: 'Invited', color: 'primary' },
  invitationExpired: { label: 'Invitation expired', color: 'warning' },
  deactivated: { label: 'Deactivated', color: 'neutral' },
};

function MemberRow({ member }) {
  const isCurrentUser = useCurrentUser().id === member.id;
  const badge = STATUS_BADGES[member.status];
  const needsHandover = member.status === 'deactivated' && member.upcomingAppointmentCount > 0;

  return (
    <ListRow
      leading={<InitialsAvatar name={member.displayName} />}
      title={
        <Group gap={6}>
          {isCurrentUser ? `${member.displayName} (you)` : member.displayName}
          {member.isPracticeAdmin && <Badge color="success">Admin</Badge>}
          {badge && <Badge color={badge.color}>{badge.label}</Badge>}
        </Group>
      }
      subtitle={
        <>
          {member.email}
          {needsHandover && (
            <Anchor
              component={Link}
              to={`/calendar?view=month&counsellorId=${member.id}`}
              inherit
              fw={600}
              display="block"
            >
              {formatCount(member.upcomingAppointmentCount, 'upcoming appointment')} to cancel or
              hand over
            </Anchor>
          )}
        </>
      }
      trailing={!isCurrentUser && <MemberMenu member={member} />}
    />
  );
}

export function TeamSection() {
  const [isInviting, invitation] = useDisclosure();
  const teamQuery = useQuery({ queryKey: MEMBERS_QUERY_KEY, queryFn: () => fetchTeam(apiClient) });

  return (
    <Section
      title="Team"
      description="Everyone here can see the practice’s clients and approved summaries."
      action={
        <Button leftSection={<UserPlus size={18} />} onClick={invitation.open}>
          Invite a colleague
        </Button>
      }
    >
      <QueryState query={teamQuery} skeleton={<LoadingState rowCount={2} />}>
        {members => (
          <Card p={0}>
            {members.map(member => (
              <MemberRow key={member.id} member={member} />
            ))}
          </Card>
        )}
      </QueryState>
      {isInviting && <InviteModal onClose={invitation.close} />}
    </Section>
  );
}
