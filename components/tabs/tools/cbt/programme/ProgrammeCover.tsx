import Anxiety from "@/assets/covers/anxiety.svg";
import Burnout from "@/assets/covers/burnout.svg";
import Insomnia from "@/assets/covers/insomnia.svg";
import Stress from "@/assets/covers/stress.svg";
import { CoverDrawing } from "@/components/tabs/tools/CoverDrawing";
import type { ProgrammeId } from "@/domain/cbt/content/programme";

type Props = { id: ProgrammeId; rounded?: boolean };

const COVERS = {
    stress: Stress,
    burnout: Burnout,
    anxiety: Anxiety,
    insomnia: Insomnia,
};

export function ProgrammeCover({ id, rounded }: Props) {
    return <CoverDrawing drawing={COVERS[id]} rounded={rounded} />;
}
