// Starts the server with CORS open to the app's browser preview.
const previewPort = process.env.PREVIEW_PORT ?? '8090';
process.env.CORS_ORIGIN ??= `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`;

await import('../src/server.js');
