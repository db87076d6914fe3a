import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator, Platform } from "react-native";
import { supportDraft } from "@/actions/pro/writeToSupport";
import { Pill } from "@/components/common/chip/Pill";
import { Icon } from "@/components/common/icon/Icon";
import { Row } from "@/components/common/rows/Row";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { drafts } from "@/database/schema/records";
import { keepDatesWhole } from "@/domain/dates/format";
import { awaitsStore } from "@/domain/pro/access";
import { describeAccess } from "@/domain/pro/describeAccess";
import { useOpenLink } from "@/hooks/phone/useOpenLink";
import { useAccess } from "@/hooks/pro/useAccess";
import { useIsPaymentPending } from "@/hooks/pro/useIsPaymentPending";
import { useProGate } from "@/hooks/pro/useProGate";
import { useRestore } from "@/hooks/pro/useRestore";
import { useRecords } from "@/hooks/records/useRecords";

const STORE_SUBSCRIPTIONS =
    Platform.OS === "android"
        ? "https://play.google.com/store/account/subscriptions"
        : "https://apps.apple.com/account/subscriptions";

export function ProSettings() {
    const navigation = useNavigation();
    const access = useAccess();
    const isPaymentPending = useIsPaymentPending();
    const support = useProGate("support");
    const restore = useRestore();
    const openLink = useOpenLink();
    // A message that was begun with Pro can be finished or erased without it.
    const { data: hasUnsentMessage } = useRecords({
        key: ["hasSupportDraft"],
        from: [drafts],
        read: async db => (await supportDraft.read(db)) !== null,
    });
    const openSupport = () => navigation.navigate("Support");

    const { title, detail } = describeAccess(access, { isPaymentPending });
    const status = {
        title,
        detail: keepDatesWhole(detail),
        icon: "moon-waning-crescent",
        color: colors.moon,
    } as const;
    const mayBePaying = access.status === "pro" || awaitsStore(access);

    return (
        <RowGroup title="Subscription">
            {mayBePaying ? (
                <RowContent {...status} />
            ) : (
                <Row
                    {...status}
                    onPress={() => navigation.navigate("Paywall")}
                />
            )}
            <Row icon="restore" title="Restore purchases" onPress={restore.run}>
                {restore.isRunning && (
                    <ActivityIndicator color={colors.mint} aria-hidden />
                )}
            </Row>
            {access.status !== "free" && (
                <Row
                    icon="credit-card-outline"
                    title="Manage subscription"
                    detail="Change or cancel in the store"
                    onPress={() => openLink(STORE_SUBSCRIPTIONS)}
                >
                    <Icon
                        name="open-in-new"
                        size={20}
                        color={colors.textSoft}
                    />
                </Row>
            )}
            <Row
                icon="email-outline"
                title="Priority support"
                detail={
                    hasUnsentMessage ? "You have an unsent message" : undefined
                }
                onPress={() =>
                    hasUnsentMessage ? openSupport() : support.pass(openSupport)
                }
            >
                {support.isLocked && !hasUnsentMessage ? (
                    <Pill label="Pro" color={colors.moon} />
                ) : undefined}
            </Row>
        </RowGroup>
    );
}
