import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spinner } from "./Spinner";

type Props = { isLoading: boolean; children: ReactNode };

/** A spinner the size of its children, for those that would pass for empty while they load. */
export function HiddenUntilLoaded({ isLoading, children }: Props) {
    return (
        <View>
            <View aria-hidden={isLoading} style={isLoading && styles.unseen}>
                {children}
            </View>
            {isLoading && <Spinner style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
