import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { TapGuard } from './TapGuard';

export const DialogCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);
export const IsDialogOpenContext = createContext(false);

/**
 * Renders dialogs above children, and hides children from TalkBack while one is open. A modal
 * route needs its own host, because iOS presents the route above the root host.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialogCount, setDialogCount] = useState(0);
  const isDialogOpen = dialogCount > 0;
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          // Without this, a change of importantForAccessibility would reparent the native children.
          collapsable={false}
          importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          <IsDialogOpenContext value={isDialogOpen}>{children}</IsDialogOpenContext>
          <TapGuard contentKey={String(isDialogOpen)} />
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
