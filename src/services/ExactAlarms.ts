/** Without this permission, Android 12 and later can delay a reminder by an hour and a widget update by minutes. */
export type ExactAlarms = {
  hasPermission(): boolean;
  /** Opens the system page that grants the permission. It resolves at once; the app resumes after the user's answer. */
  openPermissionSettings(): Promise<void>;
};
