import { openSample } from "@/dev/openSample";
import { databaseFault } from "@/dev/standIns/databaseFile";
import { sampleMadeOn } from "@/dev/standIns/prefill";
import { Choice } from "./Choice";

function remakeSample() {
    sampleMadeOn.set(null);
    location.reload();
}

export function SampleControls() {
    return (
        <section>
            <h2>Records</h2>
            <a href="/" aria-current={openSample === null}>
                Fresh install
            </a>
            <a href="/?sample" aria-current={openSample === "season"}>
                Four months
            </a>
            <a href="/?sample=decade" aria-current={openSample === "decade"}>
                Ten years
            </a>
            {openSample && (
                <p>
                    A sample is made afresh each day.{" "}
                    <button onClick={remakeSample}>Remake it now</button>
                </p>
            )}
            <Choice
                label="Database"
                setting={databaseFault}
                options={{
                    Works: "none",
                    "Won't open": "open",
                    "Reads fail": "read",
                    "Writes fail": "write",
                }}
            />
        </section>
    );
}
