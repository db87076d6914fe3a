import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Cover } from "@/components/common/screen/Cover";
import { HiddenByLockContext } from "@/hooks/contexts";
import { useLockState } from "@/hooks/lock/useLockState";
import { LockScreen } from "@/screens/gates/LockScreen";

type Props = { children: ReactNode };

/** Once mounted, the app is only hidden by the lock, so a half-written form survives. */
export function LockGate({ children }: Props) {
    const lock = useLockState();
    // An unlock that passes behind the lock screen's crisis card must not take
    // the card away, so the gate stays as it was until the card is closed.
    const [heldForHelp, holdForHelp] = useState<typeof lock | null>(null);
    const { mayMount, isLocked, isAway } = heldForHelp ?? lock;
    const isHiddenByLock = isLocked || isAway;

    return (
        <>
            {mayMount && (
                <View
                    style={isLocked ? styles.hidden : styles.shown}
                    aria-hidden={isHiddenByLock}
                    collapsable={false}
                >
                    <HiddenByLockContext value={isHiddenByLock}>
                        {children}
                    </HiddenByLockContext>
                </View>
            )}
            {isLocked ? (
                <LockScreen
                    needsHelp={heldForHelp !== null}
                    onOpenHelp={() => holdForHelp(lock)}
                    onCloseHelp={() => holdForHelp(null)}
                />
            ) : (
                isAway && <Cover />
            )}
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
