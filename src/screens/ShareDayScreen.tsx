export function ShareDayScreen(): null {
  return null;
}
