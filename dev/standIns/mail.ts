import { fakeMail } from "../../test/fakes/fakeMail";

export const standInMail = fakeMail();
