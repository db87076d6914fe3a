import { readFile } from "node:fs/promises";
import { createServer, type Server } from "node:http";
import path from "node:path";

const PORT = Number(process.env.WEB_PORT ?? 28103);
const TYPES: Record<string, string> = {
    ".css": "text/css",
    ".html": "text/html",
    ".js": "text/javascript",
    ".wasm": "application/wasm",
};

export const WEB_URL = `http://127.0.0.1:${PORT}`;

/** Serves what `npm run build:web` made. */
export function serveWebBuild(): Promise<Server> {
    const server = createServer(async (request, response) => {
        const { pathname } = new URL(request.url ?? "/", WEB_URL);
        const file = path.join(
            "dev/dist",
            pathname === "/" ? "index.html" : pathname
        );
        try {
            const body = await readFile(file);
            response
                .writeHead(200, {
                    "content-type":
                        TYPES[path.extname(file)] ?? "application/octet-stream",
                })
                .end(body);
        } catch {
            response.writeHead(404).end();
        }
    });
    return new Promise(resolve =>
        server.listen(PORT, "127.0.0.1", () => resolve(server))
    );
}
