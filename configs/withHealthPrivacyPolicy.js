const { writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
    AndroidConfig: { Manifest, Paths, Strings },
    withAndroidManifest,
    withDangerousMod,
    withStringsXml,
} = require("expo/config-plugins");

const ACTIVITY = "PrivacyPolicyActivity";

const activitySource = packageName => `package ${packageName}

import android.app.Activity
import android.content.ActivityNotFoundException
import android.content.Intent
import android.net.Uri
import android.os.Bundle
import android.widget.Toast

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val address = getString(R.string.privacy_policy_url)
    try {
      startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(address)))
    } catch (noBrowser: ActivityNotFoundException) {
      Toast.makeText(applicationContext, address, Toast.LENGTH_LONG).show()
    }
    finish()
  }
}
`;

const withActivity = config =>
    withDangerousMod(config, [
        "android",
        async mod => {
            const main = await Paths.getMainActivityAsync(
                mod.modRequest.projectRoot
            );
            await writeFile(
                path.join(path.dirname(main.path), `${ACTIVITY}.kt`),
                activitySource(mod.android.package)
            );
            return mod;
        },
    ]);

const withAddress = config =>
    withStringsXml(config, mod => {
        const address = process.env.EXPO_PUBLIC_PRIVACY_URL;
        if (!address)
            throw new Error(
                "EXPO_PUBLIC_PRIVACY_URL is missing. Copy .env.example to .env and fill it in."
            );
        mod.modResults = Strings.setStringItem(
            [
                {
                    $: {
                        name: "privacy_policy_url",
                        translatable: "false",
                        formatted: "false",
                    },
                    _: address,
                },
            ],
            mod.modResults
        );
        return mod;
    });

const named = (name, attributes) => ({
    $: { "android:name": name, ...attributes },
});

/** Adds the element, or replaces the one from an earlier prebuild. */
function put(application, tag, element) {
    const others = (application[tag] ?? []).filter(
        ({ $ }) => $["android:name"] !== element.$["android:name"]
    );
    application[tag] = [...others, element];
}

const withIntentFilters = config =>
    withAndroidManifest(config, mod => {
        const application = Manifest.getMainApplicationOrThrow(mod.modResults);
        // Up to Android 13.
        put(application, "activity", {
            ...named(`.${ACTIVITY}`, {
                "android:exported": "true",
                "android:taskAffinity": "",
                "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
            }),
            "intent-filter": [
                {
                    action: [
                        named(
                            "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"
                        ),
                    ],
                },
            ],
        });
        // From Android 14.
        put(application, "activity-alias", {
            ...named("ViewPermissionUsageActivity", {
                "android:exported": "true",
                "android:targetActivity": `.${ACTIVITY}`,
                "android:permission":
                    "android.permission.START_VIEW_PERMISSION_USAGE",
            }),
            "intent-filter": [
                {
                    action: [
                        named("android.intent.action.VIEW_PERMISSION_USAGE"),
                    ],
                    category: [
                        named("android.intent.category.HEALTH_PERMISSIONS"),
                    ],
                },
            ],
        });
        return mod;
    });

/**
 * Makes Health Connect's privacy link open the policy in the browser. It takes
 * the place of react-native-health-connect's plugin, which only points that
 * link at the app's first screen.
 */
module.exports = config => withIntentFilters(withAddress(withActivity(config)));
