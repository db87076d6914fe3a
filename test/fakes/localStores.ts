import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { appStore } from "@/functions/src/pro/appStore";
import { playStore } from "@/functions/src/pro/playStore";
import { appleSigner } from "./appleSigner";
import { startLocalServer } from "./localServer";

export const APP_ID = "app.moonpond.test";
export const PRODUCT_ID = "pro.monthly";

export const applePath = (environment, transactionId) =>
    `/${environment}/inApps/v1/subscriptions/${transactionId}`;
export const playPath = (packageName, token) =>
    `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${token}`;

/** The real store code on Apple's and Google's libraries, talking to a local server. */
export async function localStores(signer = appleSigner()) {
    const answers = new Map();
    const { url: origin, close } = await startLocalServer(response => {
        const { url } = response.req;
        const unknown = url.includes("/inApps/")
            ? [404, { errorCode: 4040010 }]
            : [400, { error: { message: "Invalid Value" } }];
        const [status, body] = answers.get(url) ?? unknown;
        response.writeHead(status, {
            "content-type": "application/json",
            connection: "close",
        });
        response.end(JSON.stringify(body));
    });

    function apiFor(environment) {
        class LocalClient extends AppStoreServerAPIClient {
            makeFetchRequest(path, query, method, body, headers) {
                return fetch(`${origin}/${environment}${path}`, {
                    method,
                    headers,
                });
            }
        }
        return new LocalClient(
            signer.privateKey,
            "key",
            "issuer",
            APP_ID,
            environment
        );
    }

    const playAuth = new auth.OAuth2();
    playAuth.setCredentials({ access_token: "made up" });

    return {
        signer,
        answers,
        close,
        stores: {
            ios: appStore({
                productIds: [PRODUCT_ID],
                bundleId: APP_ID,
                appId: 1,
                rootCertificates: [signer.rootCertificate],
                onlineChecks: false,
                apiFor,
            }),
            android: playStore({
                productIds: [PRODUCT_ID],
                packageName: APP_ID,
                api: androidpublisher({
                    version: "v3",
                    rootUrl: origin,
                    auth: playAuth,
                    // Its own is loaded by an import() that Jest cannot run.
                    fetchImplementation: fetch,
                    noProxy: [origin],
                }),
            }),
        },
    };
}
