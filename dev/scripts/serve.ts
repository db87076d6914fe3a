// Serves the exported web build on loopback: tsx dev/scripts/serve.ts
import { serveWebBuild } from "@/test/e2e/support/webBuild";

void serveWebBuild();
