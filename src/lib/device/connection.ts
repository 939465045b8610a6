import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo pings a Google host to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the listener now and on each change. Returns the way to stop. */
export const watchConnection = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true));
