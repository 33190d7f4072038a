import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export const DialogCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/**
 * Renders dialogs above children, and hides children from TalkBack while one is open. A modal
 * route needs its own host, because iOS presents the route above the root host.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          style={styles.content}
          importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
