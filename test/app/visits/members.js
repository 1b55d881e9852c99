export const EngagedPersonList = {
  module: 'org',
  params: {from: '2025-05-12', to: '2025-05-18'},
};

export const ActivityList = {module: 'org'};

export const RegistrationList = {module: 'org'};
