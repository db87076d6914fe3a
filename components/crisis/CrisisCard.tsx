import { useCrisisRegion } from "@/hooks/crisis/useCrisisRegion";
import { CrisisPage, type CrisisPageProps } from "./CrisisPage";

type Props = Omit<CrisisPageProps, "regionCode" | "onChooseRegion">;

/** The full-screen crisis card, which remembers the chosen country. */
export function CrisisCard(props: Props) {
    return <CrisisPage {...useCrisisRegion()} {...props} />;
}
