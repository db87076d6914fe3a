/** A `demo-` project exists only in the emulators. */
export const PROJECT_ID = "demo-moonpond";
export const HOST = "127.0.0.1";

export const portsFrom = (first: number) => ({
    auth: first,
    functions: first + 1,
    firestore: first + 2,
    firestoreSocket: first + 3,
    hub: first + 4,
    logging: first + 5,
    eventarc: first + 6,
    tasks: first + 7,
});

export type Ports = ReturnType<typeof portsFrom>;

export const PORTS = portsFrom(
    Number(process.env.EXPO_PUBLIC_EMULATOR_PORT || 29100)
);

export const AUTH_ORIGIN = `http://${HOST}:${PORTS.auth}`;
export const FUNCTIONS_ORIGIN = `http://${HOST}:${PORTS.functions}`;

export const functionUrl = (name: string) =>
    `${FUNCTIONS_ORIGIN}/${PROJECT_ID}/us-central1/${name}`;
