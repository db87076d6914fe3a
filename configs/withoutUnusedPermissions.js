const { AndroidConfig, withEntitlementsPlist } = require("expo/config-plugins");

/** Libraries declare these. Most show only in the manifest that Gradle merges. */
const UNUSED_ON_ANDROID = [
    // Expo's template, expo-file-system, expo-screen-capture and expo-network
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.READ_MEDIA_IMAGES",
    "android.permission.ACCESS_WIFI_STATE",
    // Push and the install referrer, which come with expo-notifications
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    // Its icon badges, one for each launcher
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** The reminder is local, but expo-notifications asks for push regardless. */
const withoutPush = config =>
    withEntitlementsPlist(config, mod => {
        delete mod.modResults["aps-environment"];
        return mod;
    });

/** Plugins act in reverse order, so this one is listed first. */
module.exports = config =>
    AndroidConfig.Permissions.withBlockedPermissions(
        withoutPush(config),
        UNUSED_ON_ANDROID
    );
