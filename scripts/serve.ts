import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

/** Serves an exported web build on this machine, with `index.html` as the fallback. */
export async function serve(folder = "dist", port = 0) {
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await new Promise<void>((resolve) => server.listen(port, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}

if (require.main === module) {
  void serve(process.argv[2], Number(process.env.PORT ?? 4173)).then(({ url }) => console.log(url));
}
