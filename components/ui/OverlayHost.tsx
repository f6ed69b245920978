import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  createContext,
  useState,
} from 'react';

import { StyleSheet, View } from 'react-native';

type OverlayMap = ReadonlyMap<string, ReactNode>;

export const OverlayContext = createContext<Dispatch<
  SetStateAction<OverlayMap>
> | null>(null);

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws sheets and dialogs above `children`, in the order in which they opened.
 * They are plain views because iOS cannot present a `Modal`, the camera or the
 * share sheet while another `Modal` is being dismissed.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlays, setOverlays] = useState<OverlayMap>(new Map());

  return (
    <OverlayContext value={setOverlays}>
      <View style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={overlays.size > 0}
          style={styles.fill}
        >
          {children}
        </View>
        {Array.from(overlays, ([id, content], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < overlays.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
