export { InvitationCard } from './InvitationCard';
export { InvitationList } from './InvitationList';
export { MemberList } from './MemberList';
export { useCreateInvitation, useInvitations } from './queries';
export * from './schemas';
