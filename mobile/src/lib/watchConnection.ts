import NetInfo from '@react-native-community/netinfo';

// Only the club's server matters, and it may sit on a Wi-Fi with no internet, so no outside host is asked.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(report: (connected: boolean) => void): void {
  NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
