import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Cover } from "@/components/common/screen/Cover";
import { ConcealedContext } from "@/hooks/contexts";
import { useLockState } from "@/hooks/lock/useLockState";
import { LockScreen } from "@/screens/gates/LockScreen";

type Props = { children: ReactNode };

/** Once mounted, the app is only hidden by the lock, so a half-written form survives. */
export function LockGate({ children }: Props) {
    const { mayMount, isLocked, isAway } = useLockState();
    const isConcealed = isLocked || isAway;

    return (
        <>
            {mayMount && (
                <View
                    style={isLocked ? styles.hidden : styles.shown}
                    aria-hidden={isConcealed}
                    collapsable={false}
                >
                    <ConcealedContext value={isConcealed}>
                        {children}
                    </ConcealedContext>
                </View>
            )}
            {isLocked ? <LockScreen /> : isAway && <Cover />}
        </>
    );
}

const styles = StyleSheet.create({
    shown: { flex: 1 },
    // On iOS `display: "none"` destroys the native views, and with them the
    // native stack, every scroll position and the cursor.
    hidden: Platform.select({
        ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: "none" },
        default: { display: "none" },
    }),
});
