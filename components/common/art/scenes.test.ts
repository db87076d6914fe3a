import { SCENES } from "./scenes";

it("gives no two states the same things", () => {
    const things = Object.values(SCENES).map(scene => scene.slice(2).join());
    expect(things.filter((one, at) => things.indexOf(one) !== at)).toEqual([]);
});
