import type { ComponentType } from "react";
import { useWindowDimensions } from "react-native";
import { sizes } from "@/constants/layout";
import { textScale } from "@/dev/standIns/phone";
import { ClockControls } from "./ClockControls";
import { CoachControls } from "./CoachControls";
import { HealthControls } from "./HealthControls";
import { PhoneControls } from "./PhoneControls";
import { SampleControls } from "./SampleControls";
import { StoreControls } from "./StoreControls";
import { useDevSetting } from "./useDevSetting";
import "./workbench.css";

type Props = { App: ComponentType };

const WIDE_ENOUGH_FOR_PANEL = 980;

/** The app in a phone-width column and, on a wide window, the panel beside it. */
export function Workbench({ App }: Props) {
    const { width } = useWindowDimensions();
    useDevSetting(textScale); // the app reads it as it renders

    return (
        <div className="workbench">
            <main style={{ maxWidth: sizes.column }}>
                <App />
            </main>
            {width >= WIDE_ENOUGH_FOR_PANEL && (
                <aside
                    aria-label="Dev panel"
                    style={{ left: `calc(50% + ${sizes.column / 2}px)` }}
                >
                    <SampleControls />
                    <ClockControls />
                    <StoreControls />
                    <CoachControls />
                    <HealthControls />
                    <PhoneControls />
                </aside>
            )}
        </div>
    );
}
