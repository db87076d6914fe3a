import "jszip";

declare module "jszip" {
    interface JSZipObject {
        /** Documented, but missing from the package's own types. */
        internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
    }
}
