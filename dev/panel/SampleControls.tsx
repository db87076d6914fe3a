import { openSample } from "@/dev/openSample";
import { databaseFault } from "@/dev/standIns/databaseFile";
import { keychainAnswers, whichPhone } from "@/dev/standIns/keychain";
import { sampleMadeOn } from "@/dev/standIns/prefill";
import { Choice } from "./Choice";

function remakeSample() {
    sampleMadeOn.set(null);
    location.reload();
}

function changePhone(step: number) {
    whichPhone.set(whichPhone.get() + step);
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
            <Choice
                label="Keychain"
                setting={keychainAnswers}
                options={{ Answers: true, Fails: false }}
            />
            <p>
                A new phone gets the files without the keychain.{" "}
                <button onClick={() => changePhone(1)}>
                    Move to a new phone
                </button>
                {whichPhone.get() > 1 && (
                    <button onClick={() => changePhone(-1)}>
                        Back to the old phone
                    </button>
                )}
            </p>
        </section>
    );
}
