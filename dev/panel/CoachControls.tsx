import { airplaneMode } from "@/dev/standIns/network";
import { Choice } from "./Choice";

const realModel = process.env.EXPO_PUBLIC_MODEL_NAME;

export function CoachControls() {
    return (
        <section>
            <h2>Coach</h2>
            <p>
                {realModel
                    ? `The model ${realModel} is answering.`
                    : "A scripted stand-in is answering. Put #cut, #refuse or #silent in a message to make it fail."}
            </p>
            <Choice
                label="Connection"
                setting={airplaneMode}
                options={{ Online: false, "Airplane mode": true }}
            />
        </section>
    );
}
