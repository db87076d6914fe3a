import { KJUR } from "jsrsasign";
import { generateKeyPairSync, sign } from "node:crypto";

// Apple's library looks for these marks on the two lower certificates.
const INTERMEDIATE_MARK = "1.2.840.113635.100.6.2.1";
const LEAF_MARK = "1.2.840.113635.100.6.11.1";

const AUTHORITY = { extname: "basicConstraints", cA: true, critical: true };
const mark = extname => ({ extname, extn: { null: "" } });

const party = name => ({
    name: { str: `/CN=Moonpond test ${name}` },
    ...generateKeyPairSync("ec", {
        namedCurve: "P-256",
        publicKeyEncoding: { type: "spki", format: "pem" },
        privateKeyEncoding: { type: "pkcs8", format: "pem" },
    }),
});

function certify(subject, issuer, ext, notafter = "21000101000000Z") {
    const certificate = new KJUR.asn1.x509.Certificate({
        version: 3,
        serial: { int: 1 },
        issuer: issuer.name,
        subject: subject.name,
        notbefore: "200101000000Z",
        notafter,
        sbjpubkey: subject.publicKey,
        ext,
        sigalg: "SHA256withECDSA",
        cakey: issuer.privateKey,
    });
    return Buffer.from(certificate.tohex(), "hex");
}

export const jwsPart = value =>
    Buffer.from(JSON.stringify(value)).toString("base64url");

/** A fresh certificate chain in the shape of Apple's, and the means to sign with it. */
export function appleSigner({ rootExpiry } = {}) {
    const [root, intermediate, leaf] = ["root", "intermediate", "leaf"].map(
        party
    );
    const chain = [
        certify(leaf, intermediate, [mark(LEAF_MARK)]),
        certify(intermediate, root, [AUTHORITY, mark(INTERMEDIATE_MARK)]),
        certify(root, root, [AUTHORITY], rootExpiry),
    ];
    const x5c = chain.map(certificate => certificate.toString("base64"));

    return {
        x5c,
        rootCertificate: chain[2],
        privateKey: leaf.privateKey,
        sign(payload) {
            const body = `${jwsPart({ alg: "ES256", x5c })}.${jwsPart(payload)}`;
            const signature = sign("sha256", Buffer.from(body), {
                key: leaf.privateKey,
                dsaEncoding: "ieee-p1363",
            });
            return `${body}.${signature.toString("base64url")}`;
        },
    };
}
