import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { DAYS_PER_WEEK } from "@/domain/dates/localDate";
import { questionFor } from "@/domain/experiments/wording";
import {
    useExperiments,
    useMayOfferExperiment,
} from "@/hooks/experiments/useExperiments";

/** The way in from Insights. It waits until checking in is a habit, and stays once there is an experiment. */
export function ExperimentsLink() {
    const navigation = useNavigation();
    const { data } = useExperiments();
    const mayOffer = useMayOfferExperiment();
    if (!data) return null;
    const [latest] = data.all;
    if (!latest && !(mayOffer && data.recentDays.length >= DAYS_PER_WEEK))
        return null;

    return (
        <RowGroup>
            <Row
                icon="flask"
                color={colors.sky}
                title="Experiments"
                detail={
                    latest
                        ? questionFor(latest.tag)
                        : "Put a small habit to the test"
                }
                onPress={() => navigation.navigate("Experiments")}
            />
        </RowGroup>
    );
}
