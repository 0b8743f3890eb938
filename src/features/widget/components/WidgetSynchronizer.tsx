export function WidgetSynchronizer(): null {
  return null;
}
