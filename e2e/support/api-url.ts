export const API_PORT = Number(process.env.E2E_API_PORT ?? 8093);
/** A running development server to test in place of a fresh one. */
export const runningApiUrl = process.env.E2E_API_URL;
export const API_URL = runningApiUrl ?? `http://127.0.0.1:${API_PORT}`;
