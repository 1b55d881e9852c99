export const Report = {params: {name: 'collections'}};
