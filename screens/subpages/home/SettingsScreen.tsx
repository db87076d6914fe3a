import { PageHeader } from "../../../components/common/header/PageHeader";
import { Screen } from "../../../components/common/screen/Screen";
import { AboutSettings } from "../../../components/tabs/home/settings/AboutSettings";
import { CheckInSettings } from "../../../components/tabs/home/settings/CheckInSettings";
import { CoachSettings } from "../../../components/tabs/home/settings/CoachSettings";
import { DataSettings } from "../../../components/tabs/home/settings/DataSettings";
import { HealthSettings } from "../../../components/tabs/home/settings/HealthSettings";
import { PrivacySettings } from "../../../components/tabs/home/settings/PrivacySettings";
import { ProSettings } from "../../../components/tabs/home/settings/ProSettings";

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
