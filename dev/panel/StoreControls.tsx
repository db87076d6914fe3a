import dayjs from "dayjs";
import {
    paidUntil,
    type Preset,
    storeAnswer,
    subscription,
} from "@/dev/standIns/purchases";
import { Choice } from "./Choice";
import { useDevSetting } from "./useDevSetting";

const PRESETS: Record<string, Preset> = {
    Free: "free",
    Pro: "pro",
    Grace: "grace",
    Lapsed: "lapsed",
    "Lapsed long ago": "longLapsed",
};

export function StoreControls() {
    const end = useDevSetting(paidUntil);
    return (
        <section>
            <h2>Store</h2>
            <p>
                {end
                    ? `Paid until ${dayjs(end).format("D MMM YYYY, HH:mm")}.`
                    : "Nothing bought."}
            </p>
            {Object.entries(PRESETS).map(([name, preset]) => (
                <button key={name} onClick={() => subscription.set(preset)}>
                    {name}
                </button>
            ))}
            <Choice
                label="The store's answer"
                setting={storeAnswer}
                options={{
                    Paid: "paid",
                    Cancelled: "cancelled",
                    Pending: "pending",
                    Fails: "failed",
                    Unreachable: "unreachable",
                }}
            />
        </section>
    );
}
