// Run this after changing a drawing in assets/art/visitors/.
import { writeFileSync } from "node:fs";
import { silhouettes } from "./silhouettes";

writeFileSync(
    "assets/art/silhouettes.json",
    `${JSON.stringify(silhouettes(), null, 4)}\n`
);
