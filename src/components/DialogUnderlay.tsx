import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

const DialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides `children` from screen readers while a dialog is open, which Paper does only on iOS. */
export function DialogUnderlay({ children }: PropsWithChildren): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </DialogCountContext>
  );
}

/** Counts the caller as an open dialog for as long as it is mounted. */
export function useDialogRegistration(): void {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount?.((count) => count + 1);
    return () => setDialogCount?.((count) => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
