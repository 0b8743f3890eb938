export function GpxTransferScreen(): null {
  return null;
}
