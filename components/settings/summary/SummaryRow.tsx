import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";

/** Leads to the summary. */
export function SummaryRow() {
    const navigation = useNavigation();
    return (
        <Row
            icon="file-document-outline"
            title="A summary to share"
            detail="A PDF for a doctor or therapist"
            onPress={() => navigation.navigate("Summary")}
        />
    );
}
