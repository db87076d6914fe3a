import shipped from "@/assets/art/silhouettes.json";
import { colors } from "@/constants/colors";
import { silhouettes } from "./silhouettes";

it("ships silhouettes of today's drawings (npm run silhouettes)", () => {
    expect(shipped).toEqual(silhouettes());
});

it("leaves one solid colour in each", () => {
    const all = Object.values(shipped).join();
    const paints = all.match(/(?<=(?:fill|stroke)=")[^"]+/g);
    expect(new Set(paints)).toEqual(new Set([colors.line, "none"]));
    expect(all).not.toContain("opacity");
});
