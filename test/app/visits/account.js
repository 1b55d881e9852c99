export const ConfirmDeletion = {params: {waitSeconds: 60}};
