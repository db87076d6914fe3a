// Without these the Admin SDK would call Google, if Jest were started by itself.
import { HOST, PORTS } from "@/dev/emulators/addresses";

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = "none";
