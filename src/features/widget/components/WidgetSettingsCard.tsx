export function WidgetSettingsCard(): null {
  return null;
}
