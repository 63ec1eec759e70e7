import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";

import { useRequiredContext } from "@/hooks/use-required-context";

/** The ids of the open overlays, the top one last. */
type OverlayStackState = [string[], Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStackState | null>(null);

/** Puts the calling overlay on the stack while it is mounted. Returns whether another is above it. */
export function useIsOverlayCovered(): boolean {
  const id = useId();
  const [ids, setIds] = useRequiredContext(OverlayStackContext, "OverlayStackContext");
  useEffect(() => {
    setIds((openIds) => [...openIds, id]);
    return () => setIds((openIds) => openIds.filter((openId) => openId !== id));
  }, [id, setIds]);
  return ids.slice(0, -1).includes(id);
}

/**
 * Hosts the overlays' portals, and hides `children` from screen readers while one is open. TalkBack
 * ignores `aria-modal`, and VoiceOver applies it only to a view's siblings, of which a portal has none.
 */
export function OverlayStack({ children }: { children: ReactNode }): ReactElement {
  const state = useState<string[]>([]);
  const [ids] = state;
  return (
    <OverlayStackContext value={state}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={ids.length > 0} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}
