import { memo } from "react";
import { SvgXml } from "react-native-svg";
import SILHOUETTES from "@/assets/art/silhouettes.json";
import Bat from "@/assets/art/visitors/bat.svg";
import Bee from "@/assets/art/visitors/bee.svg";
import Boat from "@/assets/art/visitors/boat.svg";
import Cloud from "@/assets/art/visitors/cloud.svg";
import Dragonfly from "@/assets/art/visitors/dragonfly.svg";
import Duckling from "@/assets/art/visitors/duckling.svg";
import Fox from "@/assets/art/visitors/fox.svg";
import Hedgehog from "@/assets/art/visitors/hedgehog.svg";
import Heron from "@/assets/art/visitors/heron.svg";
import Kite from "@/assets/art/visitors/kite.svg";
import Koi from "@/assets/art/visitors/koi.svg";
import Ladybird from "@/assets/art/visitors/ladybird.svg";
import Lantern from "@/assets/art/visitors/lantern.svg";
import Moth from "@/assets/art/visitors/moth.svg";
import Mouse from "@/assets/art/visitors/mouse.svg";
import Otter from "@/assets/art/visitors/otter.svg";
import Owl from "@/assets/art/visitors/owl.svg";
import Pebbles from "@/assets/art/visitors/pebbles.svg";
import Rabbit from "@/assets/art/visitors/rabbit.svg";
import Snail from "@/assets/art/visitors/snail.svg";
import Swan from "@/assets/art/visitors/swan.svg";
import Teapot from "@/assets/art/visitors/teapot.svg";
import Toadstool from "@/assets/art/visitors/toadstool.svg";
import Turtle from "@/assets/art/visitors/turtle.svg";
import type { VisitorId } from "@/domain/entities/visitor";

type Props = {
    id: VisitorId;
    size: number;
    /** Only its outline, for one that has yet to come. */
    isShadow?: boolean;
};

const DRAWINGS = {
    snail: Snail,
    dragonfly: Dragonfly,
    toadstool: Toadstool,
    boat: Boat,
    cloud: Cloud,
    rabbit: Rabbit,
    pebbles: Pebbles,
    owl: Owl,
    hedgehog: Hedgehog,
    duckling: Duckling,
    moth: Moth,
    lantern: Lantern,
    otter: Otter,
    turtle: Turtle,
    teapot: Teapot,
    ladybird: Ladybird,
    koi: Koi,
    bee: Bee,
    bat: Bat,
    mouse: Mouse,
    fox: Fox,
    kite: Kite,
    heron: Heron,
    swan: Swan,
};

/** Every drawing is square and faces right. */
export const VisitorArt = memo(function VisitorArt({
    id,
    size,
    isShadow,
}: Props) {
    const Drawing = DRAWINGS[id];
    const box = { width: size, height: size, style: { flexShrink: 0 } };
    // No filter: on phones, react-native-svg measures a nested drawing as empty and crops it away.
    if (isShadow) return <SvgXml xml={SILHOUETTES[id]} {...box} aria-hidden />;
    return <Drawing {...box} aria-hidden />;
});
