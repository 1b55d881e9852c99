const visit = {module: 'org'};

export const MemberWithoutAccountList = visit;
export const Poll = visit;
export const PollForm = visit;
export const PollList = visit;
export const PollVoterList = visit;
