import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { DAYS_PER_WEEK } from "@/domain/dates/localDate";
import { findOpen } from "@/domain/experiments/plan";
import { questionFor } from "@/domain/experiments/wording";
import { countOf } from "@/domain/text/wording";
import {
    useExperiments,
    useMayOfferExperiment,
} from "@/hooks/experiments/useExperiments";

type Props = {
    /** Rows that share its card, above it. */ children?: ReactNode;
};

/** The way in from Insights. It waits until checking in is a habit, and stays once there is an experiment. */
export function ExperimentsLink({ children }: Props) {
    const navigation = useNavigation();
    const { data } = useExperiments();
    const mayOffer = useMayOfferExperiment();
    const all = data?.all ?? [];
    const open = findOpen(all);
    const isShown =
        all.length > 0 ||
        (mayOffer && (data?.recentDays.length ?? 0) >= DAYS_PER_WEEK);
    if (!isShown && !children) return null;

    return (
        <RowGroup>
            {children}
            {isShown && (
                <Row
                    icon="flask"
                    color={colors.sky}
                    title="Experiments"
                    detail={
                        open
                            ? questionFor(open.tag)
                            : all.length > 0
                              ? countOf(all.length, "past experiment")
                              : "Put a small habit to the test"
                    }
                    onPress={() => navigation.navigate("Experiments")}
                />
            )}
        </RowGroup>
    );
}
