import {
    biometricsEnrolled,
    biometricsVerdict,
    promptCount,
    switcherCovered,
} from "@/dev/standIns/lock";
import { canOpenLinks, lastLink, textScale } from "@/dev/standIns/phone";
import {
    notificationsAllowed,
    reminderIsPunctual,
    reminderSkipsToday,
    reminderTapped,
    scheduledReminder,
} from "@/dev/standIns/reminders";
import { Choice } from "./Choice";
import { useDevSetting } from "./useDevSetting";

export function PhoneControls() {
    const prompts = useDevSetting(promptCount);
    const isCovered = useDevSetting(switcherCovered);
    const reminder = useDevSetting(scheduledReminder);
    const skipsToday = useDevSetting(reminderSkipsToday);
    const link = useDevSetting(lastLink);

    return (
        <section>
            <h2>Lock</h2>
            <Choice
                label="Biometrics"
                setting={biometricsEnrolled}
                options={{ Enrolled: true, "Not enrolled": false }}
            />
            <Choice
                label="The prompt"
                setting={biometricsVerdict}
                options={{
                    Passes: "passed",
                    Fails: "failed",
                    Cancelled: "cancelled",
                    "No passcode": "unprotected",
                }}
            />
            <p>
                Prompts so far: {prompts}. App switcher:{" "}
                {isCovered ? "covered" : "not covered"}.
            </p>

            <h2>Reminder</h2>
            <Choice
                label="Notifications"
                setting={notificationsAllowed}
                options={{ Allowed: true, Denied: false }}
            />
            <Choice
                label="It arrives"
                setting={reminderIsPunctual}
                options={{
                    "On time (iOS)": true,
                    "Around its time (Android)": false,
                }}
            />
            <p>
                {reminder ? `Scheduled for ${reminder}.` : "None scheduled."}
                {skipsToday && " The rest of today is skipped."}
            </p>
            {reminder && (
                <button onClick={() => reminderTapped.set(true)}>
                    Tap the reminder
                </button>
            )}

            <h2>Phone</h2>
            <Choice
                label="Text size"
                setting={textScale}
                options={{ "100%": 1, "130%": 1.3, "200%": 2 }}
            />
            <Choice
                label="Calls and links"
                setting={canOpenLinks}
                options={{ Open: true, "No app for them": false }}
            />
            {link && <p>Last opened: {link}</p>}
        </section>
    );
}
