// With the contract's palette, these feed tailwind.config.js.

export const fonts = {
  regular: 'Raleway-Regular',
  semibold: 'Raleway-SemiBold',
  bold: 'Raleway-Bold',
  figures: 'Inter-SemiBold',
};

export const radii = {
  pill: '6px',
  input: '8px',
  button: '10px',
  card: '12px',
  sheet: '16px',
};

export const shadow = '0 2px 4px rgba(0, 0, 0, 0.1)';

// Android multiplies the colour's alpha by about 0.2, which would hide `shadow`.
export const androidShadow = '0 2px 4px rgba(0, 0, 0, 0.5)';
