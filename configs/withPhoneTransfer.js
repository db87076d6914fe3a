const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
} = require("expo/config-plugins");

const RULES_NAME = "phone_transfer_rules";

/**
 * A section with no rules would take everything, so the cloud's is spelled out.
 * `SQLite` is expo-sqlite's folder, with the database and its spare key. The
 * keychain's values stay behind, because no other phone could decrypt them.
 */
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="SQLite" />
    </device-transfer>
</data-extraction-rules>
`;

const withRulesFile = config =>
    withDangerousMod(config, [
        "android",
        async mod => {
            const folder = path.join(
                mod.modRequest.platformProjectRoot,
                "app/src/main/res/xml"
            );
            await mkdir(folder, { recursive: true });
            await writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
            return mod;
        },
    ]);

/**
 * Lets a phone-to-phone transfer carry the database. From Android 12, such a
 * transfer follows these rules even though `allowBackup` is false.
 */
module.exports = config =>
    withAndroidManifest(withRulesFile(config), mod => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            mod.modResults
        );
        application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
        return mod;
    });
