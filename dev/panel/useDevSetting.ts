import { useSyncExternalStore } from "react";
import type { DevSetting } from "@/dev/standIns/devSetting";

export function useDevSetting<Value extends string | number | boolean | null>(
    setting: DevSetting<Value>
): Value {
    return useSyncExternalStore(setting.subscribe, setting.get);
}
