import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { AboutSettings } from "@/components/settings/AboutSettings";
import { CheckInSettings } from "@/components/settings/CheckInSettings";
import { CoachSettings } from "@/components/settings/CoachSettings";
import { DataSettings } from "@/components/settings/DataSettings";
import { HealthSettings } from "@/components/settings/HealthSettings";
import { PrivacySettings } from "@/components/settings/PrivacySettings";
import { ProSettings } from "@/components/settings/ProSettings";

export function SettingsScreen() {
    return (
        <Screen header={<PageHeader title="Settings" />}>
            <CheckInSettings />
            <PrivacySettings />
            <DataSettings />
            <HealthSettings />
            <CoachSettings />
            <ProSettings />
            <AboutSettings />
        </Screen>
    );
}
