import Boat from "@/assets/art/props/boat.svg";
import Book from "@/assets/art/props/book.svg";
import Bubbles from "@/assets/art/props/bubbles.svg";
import Can from "@/assets/art/props/can.svg";
import Dice from "@/assets/art/props/dice.svg";
import Flag from "@/assets/art/props/flag.svg";
import Flowers from "@/assets/art/props/flowers.svg";
import Hearts from "@/assets/art/props/hearts.svg";
import Hourglass from "@/assets/art/props/hourglass.svg";
import Jar from "@/assets/art/props/jar.svg";
import JarOfCloud from "@/assets/art/props/jar-of-cloud.svg";
import Key from "@/assets/art/props/key.svg";
import Letter from "@/assets/art/props/letter.svg";
import Magnifier from "@/assets/art/props/magnifier.svg";
import Pinwheel from "@/assets/art/props/pinwheel.svg";
import Quill from "@/assets/art/props/quill.svg";
import Reeds from "@/assets/art/props/reeds.svg";
import Signpost from "@/assets/art/props/signpost.svg";
import Sprout from "@/assets/art/props/sprout.svg";
import Stones from "@/assets/art/props/stones.svg";
import Tag from "@/assets/art/props/tag.svg";
import Tangle from "@/assets/art/props/tangle.svg";
import Tea from "@/assets/art/props/tea.svg";
import Telescope from "@/assets/art/props/telescope.svg";
import Umbrella from "@/assets/art/props/umbrella.svg";
import Yarn from "@/assets/art/props/yarn.svg";

/** The things that scenes are made of. Each is square, and stands on its lower edge. */
export const PROPS = {
    boat: Boat,
    book: Book,
    bubbles: Bubbles,
    can: Can,
    dice: Dice,
    flag: Flag,
    flowers: Flowers,
    hearts: Hearts,
    hourglass: Hourglass,
    jar: Jar,
    jarOfCloud: JarOfCloud,
    key: Key,
    letter: Letter,
    magnifier: Magnifier,
    pinwheel: Pinwheel,
    quill: Quill,
    reeds: Reeds,
    signpost: Signpost,
    sprout: Sprout,
    stones: Stones,
    tag: Tag,
    tangle: Tangle,
    tea: Tea,
    telescope: Telescope,
    umbrella: Umbrella,
    yarn: Yarn,
};
