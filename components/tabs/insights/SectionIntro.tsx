import { View } from "react-native";
import { SectionTitle } from "../../common/text/SectionTitle";
import { Text } from "../../common/text/Text";

type Props = {
    title: string;
    /** Which days the section reads. */ note: string;
};

export function SectionIntro({ title, note }: Props) {
    return (
        <View>
            <SectionTitle title={title} />
            <Text variant="caption" soft>
                {note}
            </Text>
        </View>
    );
}
