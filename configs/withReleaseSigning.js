const { withAppBuildGradle } = require("expo/config-plugins");

const SIGNING = `
android {
    signingConfigs {
        upload {
            if (project.hasProperty('MOONPOND_UPLOAD_STORE_FILE')) {
                storeFile = file(MOONPOND_UPLOAD_STORE_FILE)
                storePassword = MOONPOND_UPLOAD_STORE_PASSWORD
                keyAlias = MOONPOND_UPLOAD_KEY_ALIAS
                keyPassword = MOONPOND_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.upload
        }
    }
}
`;

/**
 * Expo's template signs an Android release with the debug key, which Play
 * refuses. This signs it with the key that the publisher's own Gradle
 * properties name. Without them a release build fails, and a debug build works.
 */
module.exports = config =>
    withAppBuildGradle(config, mod => {
        if (!mod.modResults.contents.includes(SIGNING))
            mod.modResults.contents += SIGNING;
        return mod;
    });
