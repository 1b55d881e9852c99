export {MemberWithoutAccountListScreen as MemberWithoutAccountList} from './MemberWithoutAccountListScreen';
export {PollFormScreen as PollForm} from './PollFormScreen';
export {PollListScreen as PollList} from './PollListScreen';
export {PollScreen as Poll} from './PollScreen';
export {PollVoterListScreen as PollVoterList} from './PollVoterListScreen';
