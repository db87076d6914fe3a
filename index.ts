import { registerRootComponent } from "expo";
import { createApp } from "@/App";
import { firebaseAccount } from "@/services/account/firebaseAccount";
import { firebaseBackend } from "@/services/backend/firebaseBackend";
import { deviceBiometrics } from "@/services/biometrics/deviceBiometrics";
import { deviceChance } from "@/services/chance/chance";
import { expoCipher } from "@/services/cipher/expoCipher";
import { deviceClipboard } from "@/services/clipboard/clipboard";
import { systemClock } from "@/services/clock/clock";
import { deviceDisplay } from "@/services/display/display";
import { deviceFiles } from "@/services/files/deviceFiles";
import { deviceHaptics } from "@/services/haptics/haptics";
import { deviceHealth } from "@/services/health/deviceHealth";
import { randomIds } from "@/services/ids/ids";
import { deviceLinks } from "@/services/links/links";
import { deviceLocale } from "@/services/locale/locale";
import { deviceMail } from "@/services/mail/deviceMail";
import { deviceNetwork } from "@/services/network/deviceNetwork";
import { devicePrinter } from "@/services/printer/devicePrinter";
import { storePurchases } from "@/services/pro/storePurchases";
import { readReleaseSettings } from "@/services/publisher/releaseSettings";
import { firebaseRelay } from "@/services/relay/firebaseRelay";
import { deviceReminders } from "@/services/reminder/deviceReminders";
import { deviceScreenCover } from "@/services/screenCover/deviceScreenCover";
import { deviceKeychain, secureStore } from "@/services/secrets/secureStore";
import { deviceSounds } from "@/services/sounds/deviceSounds";
import { deviceFolder } from "@/services/sqlite/deviceFolder";
import { createEncryptedFile } from "@/services/sqlite/encryptedFile";

const settings = readReleaseSettings();
const backend = firebaseBackend(settings.firebase, secureStore);
const account = firebaseAccount(backend, secureStore);

registerRootComponent(
    createApp({
        account,
        biometrics: deviceBiometrics,
        chance: deviceChance,
        cipher: expoCipher,
        clipboard: deviceClipboard,
        clock: systemClock,
        databaseFile: createEncryptedFile({
            folder: deviceFolder,
            keychain: deviceKeychain,
            cipher: expoCipher,
        }),
        display: deviceDisplay,
        files: deviceFiles,
        haptics: deviceHaptics,
        health: deviceHealth,
        ids: randomIds,
        links: deviceLinks,
        locale: deviceLocale,
        mail: deviceMail,
        network: deviceNetwork,
        printer: devicePrinter,
        publisher: settings.publisher,
        purchases: storePurchases(settings.productIds),
        relay: firebaseRelay({ backend, account }),
        reminders: deviceReminders,
        screenCover: deviceScreenCover,
        secrets: secureStore,
        sounds: deviceSounds,
    })
);
