import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Notice } from "@/components/common/card/Notice";
import { Dialog } from "@/components/common/overlay/Dialog";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { DISCLAIMER } from "@/components/onboarding/WelcomeStep";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { describeImport, remarkOnLeftOut } from "@/domain/import/remarks";
import type { ImportSummary } from "@/domain/import/summary";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { useStory } from "@/hooks/import/useStory";
import { useSettings } from "@/hooks/records/useSettings";
import { ImportPage } from "./ImportPage";
import { StoryCards } from "./StoryCards";

type Props = {
    work: ImportWork;
    summary: ImportSummary;
    /** Your data lists it, so it can also be removed later. */
    isListed: boolean;
    onUndo: () => void;
};

const TITLE = "Your history is here";

export function DoneStep({ work, summary, isListed, onUndo }: Props) {
    const { dispatch } = useNavigation();
    const story = useStory();
    const isOnboarding = !useSettings().disclaimerAccepted;
    const [showsDisclaimer, setShowsDisclaimer] = useState(false);

    return (
        <ImportPage
            work={work}
            announcement={TITLE}
            action={
                isOnboarding ? (
                    <Button
                        label="Continue"
                        onPress={() => setShowsDisclaimer(true)}
                    />
                ) : (
                    <Button
                        label="Done"
                        onPress={() => dispatch(StackActions.popToTop())}
                    />
                )
            }
        >
            <View style={styles.heading}>
                <Scene small name="imported" />
                <Text variant="headline" role="heading" center>
                    {TITLE}
                </Text>
                <Text soft center>
                    {describeImport(summary)}
                </Text>
            </View>
            {summary.leftOut && (
                <Notice message={remarkOnLeftOut(summary.leftOut)} />
            )}
            <Loaded query={story}>
                {told =>
                    told && (
                        <StoryCards key={told.fullestYear} story={told}>
                            {!isOnboarding && (
                                <RowGroup>
                                    <Row
                                        icon="chart-line"
                                        color={colors.mint}
                                        title="See your insights"
                                        detail="What goes with your better days"
                                        onPress={() =>
                                            dispatch(
                                                StackActions.popTo("Tabs", {
                                                    screen: "Insights",
                                                })
                                            )
                                        }
                                    />
                                </RowGroup>
                            )}
                        </StoryCards>
                    )
                }
            </Loaded>
            {!story.isPending && (
                <>
                    <Text variant="small" soft center>
                        {isListed
                            ? "You can also remove this import later, in Your data."
                            : "You can undo this until you leave."}
                    </Text>
                    <TextButton
                        label="Undo this import"
                        icon="undo"
                        onPress={onUndo}
                    />
                </>
            )}
            {showsDisclaimer && (
                <Dialog
                    title={DISCLAIMER.title}
                    message={DISCLAIMER.detail}
                    onClose={() => setShowsDisclaimer(false)}
                >
                    <Button
                        label="I understand"
                        onPress={() =>
                            dispatch(
                                StackActions.popTo("Onboarding", {
                                    step: "reminder",
                                })
                            )
                        }
                    />
                </Dialog>
            )}
        </ImportPage>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: "center", gap: spacing.xs },
});
