import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { HeaderBar } from "@/components/common/header/HeaderBar";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";
import { useBackButton } from "@/hooks/navigation/useBackButton";

export type StepProps = { onBack: () => void; onNext: () => void };

type Props = StepProps & {
    place: string;
    icon: IconName;
    title: string;
    message: string;
    offer: { label: string; onPress: () => void; disabled?: boolean };
    children?: ReactNode;
};

const ROOM_FOR_ART = 400;
const ROOM_FOR_ART_AND_MORE = 640;

/** An onboarding page that offers something, and takes "Not now" for an answer. */
export function OfferStep({
    place,
    icon,
    title,
    message,
    offer,
    onBack,
    onNext,
    children,
}: Props) {
    const room = useWindowDimensions().height / useTextScale();
    const hasRoom = room > (children ? ROOM_FOR_ART_AND_MORE : ROOM_FOR_ART);
    useBackButton(onBack);
    return (
        <Screen
            header={
                <HeaderBar
                    onBack={onBack}
                    right={
                        <Text variant="small" soft style={styles.place}>
                            {place}
                        </Text>
                    }
                />
            }
            footer={
                <View>
                    <Button {...offer} style={styles.offer} />
                    <Button
                        label="Not now"
                        tone="quiet"
                        small
                        onPress={onNext}
                    />
                </View>
            }
        >
            <EmptyState
                art={
                    hasRoom && (
                        <FrogOnPad
                            pose="good"
                            icon={icon}
                            color={colors.moon}
                        />
                    )
                }
                title={title}
                message={message}
            >
                {children}
            </EmptyState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    offer: { marginBottom: spacing.sm },
    place: { marginRight: 10 },
});
