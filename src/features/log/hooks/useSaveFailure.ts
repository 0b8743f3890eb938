import { getSaveErrorMessage } from "@/features/log/editing/errorMessages";
import { useSnackbar } from "@/hooks/useSnackbar";

/** Returns a function that shows why the trip store rejected a change. */
export function useSaveFailure(): (error: unknown) => void {
  const { showFailure } = useSnackbar();
  return (error) => showFailure(getSaveErrorMessage(error), error);
}
