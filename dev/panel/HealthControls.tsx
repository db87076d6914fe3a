import { healthAnswer, healthFails, healthStore } from "@/dev/standIns/health";
import { Choice } from "./Choice";

export function HealthControls() {
    return (
        <section>
            <h2>Health</h2>
            <Choice
                label="Health store"
                setting={healthStore}
                options={{ Android: "Health Connect", iOS: "Apple Health" }}
            />
            <Choice
                label="Health access"
                setting={healthAnswer}
                options={{
                    Grant: "granted",
                    Deny: "denied",
                    "Not installed": "needsInstall",
                    Unsupported: "unavailable",
                }}
            />
            <Choice
                label="Health reads"
                setting={healthFails}
                options={{ Work: false, Fail: true }}
            />
        </section>
    );
}
