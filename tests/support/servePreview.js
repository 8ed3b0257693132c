const http = require("node:http");
const sirv = require("sirv");

const [port, folder = "dist/web"] = process.argv.slice(2);
const files = sirv(folder, { etag: true });

// /blank shares the app's origin without running it, so a test can reach the app's stored files.
http
	.createServer((request, response) =>
		request.url === "/blank" ? response.setHeader("Content-Type", "text/html").end() : files(request, response),
	)
	.listen(Number(port), "127.0.0.1");
