export const radius = {
  control: 12,
  card: 16,
  tabBar: 22,
  sheet: 28,
  round: 999,
};
