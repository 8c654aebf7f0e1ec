export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const sizes = {
  touch: 44,
  button: 52,
  gutter: 16,
  tabBar: 76,
};
