import { unavailableBilling } from "@/services/unavailableBilling";

test.each(["getProducts", "purchase", "restore"])("%s rejects", async (methodName) => {
    await expect(unavailableBilling[methodName]()).rejects.toThrow("No store billing");
});

test("getEntitlement grants nothing", async () => {
    expect(await unavailableBilling.getEntitlement()).toMatchObject({ plus: false });
});
