import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Wraps the screens, and hides them from screen readers while a sheet or dialog covers them. */
export function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <View aria-hidden={openCount > 0} collapsable={false} style={styles.background}>
        {children}
      </View>
    </OpenCountContext>
  );
}

export function useCoverBackground(isOpen: boolean): void {
  const setOpenCount = useContext(OpenCountContext);
  useEffect(() => {
    if (!isOpen || setOpenCount === null) {
      return undefined;
    }
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
