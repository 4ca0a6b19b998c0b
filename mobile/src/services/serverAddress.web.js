// A browser talks to the server that gave it the page.
export const canChooseServer = false;
export const readServerAddress = async () => process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
export const saveServerAddress = async () => {};
