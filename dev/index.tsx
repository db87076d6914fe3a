import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { enableScreens } from "react-native-screens";
import { createApp } from "@/App";
import { firebaseAccount } from "@/services/account/firebaseAccount";
import { deviceChance } from "@/services/chance/chance";
import { expoCipher } from "@/services/cipher/expoCipher";
import { deviceClipboard } from "@/services/clipboard/clipboard";
import { randomIds } from "@/services/ids/ids";
import { firebaseRelay } from "@/services/relay/firebaseRelay";
import { deviceSounds } from "@/services/sounds/deviceSounds";
import { fakePublisher } from "@/test/fakes/fakePublisher";
import { emulatorBackend } from "./emulators/emulatorBackend";
import { installName } from "./openSample";
import { Workbench } from "./panel/Workbench";
import { browserFiles } from "./standIns/browserFiles";
import { movableClock } from "./standIns/clock";
import { devDatabaseFile } from "./standIns/databaseFile";
import { standInHealth } from "./standIns/health";
import { standInSecrets } from "./standIns/keychain";
import { browserLocale } from "./standIns/locale";
import { standInBiometrics, standInScreenCover } from "./standIns/lock";
import { standInMail } from "./standIns/mail";
import { standInNetwork } from "./standIns/network";
import { standInDisplay, standInHaptics, standInLinks } from "./standIns/phone";
import { standInPrinter } from "./standIns/printer";
import { standInPurchases } from "./standIns/purchases";
import { standInReminders } from "./standIns/reminders";

// As on phones, only the tab in front is drawn and takes the focus.
enableScreens();

const backend = emulatorBackend(
    movableClock,
    browserLocalPersistence,
    installName
);
const account = firebaseAccount(backend, standInSecrets);

const App = createApp({
    account,
    biometrics: standInBiometrics,
    chance: deviceChance,
    cipher: expoCipher,
    clipboard: deviceClipboard,
    clock: movableClock,
    databaseFile: devDatabaseFile,
    display: standInDisplay,
    files: browserFiles,
    haptics: standInHaptics,
    health: standInHealth,
    ids: randomIds,
    links: standInLinks,
    locale: browserLocale,
    mail: standInMail,
    network: standInNetwork,
    printer: standInPrinter,
    publisher: fakePublisher,
    purchases: standInPurchases,
    relay: firebaseRelay({ backend, account }),
    reminders: standInReminders,
    screenCover: standInScreenCover,
    secrets: standInSecrets,
    sounds: deviceSounds,
});

registerRootComponent(() => <Workbench App={App} />);
