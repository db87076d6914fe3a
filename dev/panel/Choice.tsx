import type { DevSetting } from "@/dev/standIns/devSetting";
import { useDevSetting } from "./useDevSetting";

type Props<Value> = {
    label: string;
    setting: DevSetting<Value>;
    /** Each button's text and the value that it sets. */
    options: Record<string, Value>;
};

export function Choice<Value extends string | number | boolean>({
    label,
    setting,
    options,
}: Props<Value>) {
    const current = useDevSetting(setting);
    return (
        <div role="group" aria-label={label}>
            <p>{label}</p>
            {Object.entries(options).map(([name, value]) => (
                <button
                    key={name}
                    aria-pressed={value === current}
                    onClick={() => setting.set(value)}
                >
                    {name}
                </button>
            ))}
        </div>
    );
}
