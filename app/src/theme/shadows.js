export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(25, 27, 32, 0.05)' },
  floating: { boxShadow: '0 2px 10px rgba(25, 27, 32, 0.22)' },
  glow: { boxShadow: '0 4px 14px rgba(39, 77, 211, 0.35)' },
};
