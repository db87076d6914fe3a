import { testContext } from "@/test/builders/context";
import { makeLapsed, makePro } from "@/test/builders/pro";
import { fakeAccount } from "@/test/fakes/fakeAccount";
import { fakePurchases } from "@/test/fakes/fakePurchases";
import { fakeSecrets } from "@/test/fakes/fakeSecrets";
import { buyPlan } from "./purchase";
import { readAccess } from "./readAccess";
import { checkEntitlement } from "./subscription";

const fail = () => Promise.reject(new Error("The keychain is not answering"));
const statusOf = async context => (await readAccess(context)).status;

let phone;
beforeEach(async () => {
    const context = await testContext("2027-01-01T12:00");
    const purchases = fakePurchases(context.clock);
    phone = { ...context, purchases, account: fakeAccount() };
});

test("a payer stays Pro when the keychain stops answering", async () => {
    await makePro(phone);
    phone.secrets.get = fail;
    expect(await statusOf(phone)).toBe("pro");
});

test("a purchase that the keychain refuses still gives Pro, and is stored later", async () => {
    await checkEntitlement(phone);
    const { set, values } = phone.secrets;
    phone.secrets.set = fail;
    expect(await buyPlan(phone, "monthly")).toBe("paid");
    expect(await statusOf(phone)).toBe("pro");

    phone.secrets.set = set;
    await checkEntitlement(phone);
    expect(JSON.parse(values.get("entitlement")).isPro).toBe(true);
});

describe.each([
    ["has lost the answer", fakeSecrets],
    ["does not answer", () => ({ get: fail, set: fail, remove: fail })],
])("at a launch when the keychain %s", (_, keychain) => {
    async function launch(storeAnswer) {
        phone.secrets = keychain();
        phone.purchases.store.answer = storeAnswer;
        await checkEntitlement(phone);
    }

    test("an offline payer has the paid time and its grace, and no more", async () => {
        await makePro(phone, 30);
        await launch("unreachable");
        expect(await readAccess(phone)).toMatchObject({
            status: "pro",
            paidThrough: "2027-01-31",
        });

        phone.clock.set("2027-02-04T12:00");
        await launch("unreachable");
        expect(await statusOf(phone)).toBe("lapsed");
    });

    test("the store's answer still decides", async () => {
        await makePro(phone, 30);
        await launch("paid");
        expect(await statusOf(phone)).toBe("lapsed");
    });

    test("a lapsed user keeps the days left to export", async () => {
        await makeLapsed(phone, 10);
        await launch("paid");
        expect((await readAccess(phone)).exportLastDay).toBe("2027-01-21");
    });

    test("a free user stays free", async () => {
        await launch("unreachable");
        expect(await statusOf(phone)).toBe("free");
    });
});
