export const API_PORT = 8000;

/** `npm run dev` starts the API on the machine that runs Metro. `metroHost` is like "192.168.1.5:8081". */
export function getDevServerUrl(metroHost = 'localhost'): string {
  return `http://${new URL(`http://${metroHost}`).hostname}:${API_PORT}`;
}
