export {InviteScreen as Invite} from './InviteScreen';
export {MembershipScreen as Membership} from './MembershipScreen';
export {TeamScreen as Team} from './TeamScreen';
