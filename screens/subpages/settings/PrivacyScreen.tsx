import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { TextButton } from "@/components/common/buttons/TextButton";
import { FactList } from "@/components/common/card/FactList";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { EmptyState } from "@/components/common/states/EmptyState";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { WHAT_STAYS, whatLeaves } from "@/data/privacyFacts";
import { useServices } from "@/hooks/contexts";
import { useOpenLink } from "@/hooks/phone/useOpenLink";

export function PrivacyScreen() {
    const { publisher } = useServices();
    const openLink = useOpenLink();
    return (
        <Screen header={<PageHeader title="Privacy" />}>
            <EmptyState
                art={
                    <FrogOnPad
                        pose="calm"
                        icon="shield-check"
                        color={colors.lilac}
                    />
                }
                title="Your journal is yours"
                message="No sign-up, no ads, no tracking. Nothing you write is sold."
            />
            <SectionTitle title="What stays" />
            <FactList facts={WHAT_STAYS} />
            <SectionTitle title="What leaves" />
            <FactList
                facts={whatLeaves(publisher.modelProvider)}
                color={colors.sky}
            />
            <Text variant="small" soft center>
                In Settings you can turn AI features off. "Delete all data"
                erases this journal and the anonymous account.
            </Text>
            <TextButton
                label="Read the privacy policy"
                icon="open-in-new"
                onPress={() => openLink(publisher.privacyUrl)}
            />
        </Screen>
    );
}
